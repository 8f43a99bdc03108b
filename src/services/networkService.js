import { apiClient } from "./apiClient.js";

export const NETWORK_KEYS = {
  all: ["networks"],
  list: ["networks", "list"],
  detail: (networkId) => ["networks", "detail", networkId],
};

/** With `pin`, each network's `coversCenter` is for that `{lat, lng}`, not for the saved pin. */
export const listNetworks = async (pin) => {
  const { items } = await apiClient.get("/networks", { params: pin });
  return items;
};

export const getNetwork = (networkId) =>
  apiClient.get(`/networks/${networkId}`);

export const joinNetwork = (networkId) =>
  apiClient.post(`/networks/${networkId}/join`);

export const canRequestPartnership = (network) =>
  network.status === null || network.status === "rejected";
