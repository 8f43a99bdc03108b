import { randomUUID } from "node:crypto";
import { METERS_PER_DEGREE } from "@labpalam/rules";

export const TEST_SECRET = "a-test-secret-of-32-characters-or-more";

/** Inside Network A's service area and outside Network B's. */
export const CENTER_POINT = { lat: 6.9, lng: 79.86 };
export const HOSPITAL_POINT = { lat: 6.92, lng: 79.87 };

export const moveNorth = (point, meters) => ({
  lat: point.lat + meters / METERS_PER_DEGREE,
  lng: point.lng,
});

export const createRectangle = (west, south, east, north) => ({
  type: "Polygon",
  coordinates: [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
});

export const TEST_NETWORKS = [
  {
    name: "Network A",
    slaMinutesRoutine: 120,
    slaMinutesUrgent: 45,
    serviceArea: createRectangle(79.8, 6.8, 80, 7),
    hospitals: [
      {
        name: "Harbour General Hospital",
        tier: "main",
        address: "1 Hospital Road, Colombo 10",
        ...HOSPITAL_POINT,
      },
      {
        name: "Lakeside Regional Hospital",
        tier: "regional",
        address: "8 Lake Road, Kotte",
        lat: 6.88,
        lng: 79.9,
      },
    ],
  },
  {
    name: "Network B",
    slaMinutesRoutine: 180,
    slaMinutesUrgent: 60,
    serviceArea: createRectangle(80.5, 7.2, 80.75, 7.4),
    hospitals: [
      {
        name: "Hill Country Hospital",
        tier: "main",
        address: "5 Temple Street, Kandy",
        lat: 7.29,
        lng: 80.63,
      },
    ],
  },
];

export const CENTER_DETAILS = {
  name: "Galle Road Collection Center",
  kind: "collection_center",
  contactName: "Front Desk",
  contactPhone: "011 234 5678",
  address: "120 Galle Road, Colombo 03",
  ...CENTER_POINT,
  locationConsent: true,
};

export const RIDER_DETAILS = {
  name: "Test Rider",
  phone: "077 765 4321",
  vehicle: "motorbike",
  plate: "WP BCD-1234",
};

export const createDraft = (hospitalId, overrides) => ({
  requestId: randomUUID(),
  hospitalId,
  priority: "routine",
  lines: [{ type: "blood", quantity: 2 }],
  ...overrides,
});
