import { getDistanceMeters } from "@labpalam/rules";

/** Returns the hospitals of the approved `networks`, nearest to `center` first. */
export const listApprovedHospitals = (networks, center) =>
  networks
    .filter((network) => network.status === "approved")
    .flatMap((network) =>
      network.hospitals.map((hospital) => ({
        ...hospital,
        networkName: network.name,
        distanceMeters: getDistanceMeters(center, hospital),
      })),
    )
    .sort((first, second) => first.distanceMeters - second.distanceMeters);

/** Returns the only hospital, else that of `lastOrder` while it is still approved, else undefined. */
export const findDefaultHospital = (hospitals, lastOrder) => {
  if (hospitals.length === 1) return hospitals[0];
  return hospitals.find((hospital) => hospital.id === lastOrder?.hospitalId);
};
