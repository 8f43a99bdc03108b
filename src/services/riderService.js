import { apiClient } from "./apiClient.js";

export const putDuty = (onDuty) => apiClient.put("/rider/duty", { onDuty });

export const postPing = (ping) => apiClient.post("/rider/pings", ping);

export const getOffer = () => apiClient.get("/rider/offer");

export const acceptOffer = (offerId) =>
  apiClient.post(`/offers/${offerId}/accept`);

export const declineOffer = (offerId) =>
  apiClient.post(`/offers/${offerId}/decline`);

export const getRiderStats = () => apiClient.get("/rider/stats");

/** Rejects unsent unless `userId` is signed in. `sentAt` lets the server measure the clock error. */
export const postQueueEntry = (
  userId,
  { requestId, orderId, action, payload },
) => {
  const path = `/orders/${orderId}/${action === "failure" ? "fail" : "scans"}`;
  return apiClient.post(
    path,
    { ...payload, requestId, sentAt: new Date().toISOString() },
    { asUserId: userId },
  );
};
