import { pingSchema } from "@labpalam/rules";

export const createTrackingRoutes = ({ offers, tracking }) => [
  {
    method: "post",
    path: "/rider/pings",
    summary:
      "Store the rider's positions, and get any live offer, the duty state and the current job ids",
    access: "rider",
    isHighFrequency: true,
    body: pingSchema,
    handle: async ({ user, body }) => {
      const { onDuty, jobIds } = await tracking.recordPing(user.riderId, body);
      return { offer: offers.findLiveOffer(user.riderId), onDuty, jobIds };
    },
  },
];
