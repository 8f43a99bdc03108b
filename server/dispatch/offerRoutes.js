export const createOfferRoutes = ({ offers, orders }) => [
  {
    method: "get",
    path: "/rider/offer",
    summary: "Get the rider's live offer, or null",
    access: "rider",
    handle: ({ user }) => ({ offer: offers.findLiveOffer(user.riderId) }),
  },
  {
    method: "post",
    path: "/offers/:id/accept",
    summary: "Accept an offer and get the job",
    access: "rider",
    handle: ({ user, params }) => {
      const orderId = offers.acceptOffer(user.riderId, params.id);
      return orders.getDetail(orders.findOrder(orderId), user.role);
    },
  },
  {
    method: "post",
    path: "/offers/:id/decline",
    summary: "Decline an offer, which passes it to the next rider",
    access: "rider",
    handle: ({ user, params }) => offers.declineOffer(user.riderId, params.id),
  },
];
