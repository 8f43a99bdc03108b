/**
 * A profile is a set of vehicles that may use the same roads. `mask` is its bit in the graph's
 * arcProfiles, and `transportModes` are its OpenStreetMap access keys, most specific first.
 */
const LIGHT = {
  name: "light",
  mask: 0b01,
  transportModes: ["motorcycle", "motor_vehicle", "vehicle"],
  usesExpressways: false,
};
const CAR = {
  name: "car",
  mask: 0b10,
  transportModes: ["motorcar", "motor_vehicle", "vehicle"],
  usesExpressways: true,
};

export const PROFILES = [LIGHT, CAR];

export const getVehicleProfile = (vehicle) =>
  vehicle === "car" || vehicle === "van" ? CAR : LIGHT;
