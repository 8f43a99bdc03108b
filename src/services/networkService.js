import { apiClient } from "./apiClient.js";

export const NETWORK_KEYS = {
  all: ["networks"],
  list: ["networks", "list"],
  detail: (networkId) => ["networks", "detail", networkId],
};

/** With `pin`, each network's `coversCenter` is for that `{lat, lng}`, not for the saved pin. */
export async function listNetworks(pin) {
  const { items } = await apiClient.get("/networks", { params: pin });
  return items;
}

export function getNetwork(networkId) {
  return apiClient.get(`/networks/${networkId}`);
}

export function joinNetwork(networkId) {
  return apiClient.post(`/networks/${networkId}/join`);
}

export function canRequestPartnership(network) {
  return network.status === null || network.status === "rejected";
}
