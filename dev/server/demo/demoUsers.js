import { COLOMBO_NETWORK, KANDY_NETWORK } from "./demoNetworks.js";

/** Its pin is about 350 m from where the browser's phone starts. */
export const COLOMBO_CENTER = {
  login: "center@example.com",
  network: COLOMBO_NETWORK,
  name: "Colombo Demo Center",
  kind: "collection_center",
  contactName: "Dilini Demo",
  contactPhone: "+94112000001",
  address: "32 Horton Place, Colombo 07",
  lat: 6.9116,
  lng: 79.8628,
};

export const KANDY_LAB = {
  login: "lab@example.com",
  network: KANDY_NETWORK,
  name: "Kandy Demo Lab",
  kind: "lab",
  contactName: "Meena Demo",
  contactPhone: "+94812000002",
  address: "18 Kotugodella Veediya, Kandy",
  lat: 7.2968,
  lng: 80.6364,
};

const createRider = (riderNumber, login, name, overrides) => ({
  login,
  name,
  network: COLOMBO_NETWORK,
  phone: `+9477000000${riderNumber}`,
  vehicle: "motorbike",
  plate: `DEMO-000${riderNumber}`,
  verified: true,
  ...overrides,
});

export const RIDERS = {
  nimal: createRider(1, "rider@example.com", "Nimal Demo"),
  kavitha: createRider(2, "kavitha@example.com", "Kavitha Demo"),
  rizwan: createRider(3, "rizwan@example.com", "Rizwan Demo", {
    vehicle: "three_wheeler",
  }),
  amaya: createRider(4, "amaya@example.com", "Amaya Demo"),
  suresh: createRider(5, "suresh@example.com", "Suresh Demo", {
    network: KANDY_NETWORK,
  }),
  tharindu: createRider(6, "pending@example.com", "Tharindu Demo", {
    verified: false,
  }),
};

export const COORDINATOR_LOGIN = "coordinator@example.com";
export const DESK_LOGIN = "desk@example.com";

/** What the terminal and the panel list. */
export const TEST_LOGINS = {
  app: [
    {
      label: "Center",
      login: COLOMBO_CENTER.login,
      description: "A month of history",
    },
    {
      label: "Rider",
      login: RIDERS.nimal.login,
      description: "Verified, beside the center",
    },
    {
      label: "Kandy lab",
      login: KANDY_LAB.login,
      description: "3 deliveries this week, 2 within SLA",
    },
    {
      label: "Pending rider",
      login: RIDERS.tharindu.login,
      description: "Registered, not yet verified",
    },
  ],
  portal: [
    {
      label: "Coordinator",
      login: COORDINATOR_LOGIN,
      description: `Riders and live board of ${COLOMBO_NETWORK.name}`,
    },
    {
      label: "Lab desk",
      login: DESK_LOGIN,
      description: `Lab desk of ${COLOMBO_NETWORK.hospitals[0].name}`,
    },
  ],
};
