import { networkListSchema } from "@labpalam/rules";

export const createNetworkRoutes = ({ centers, networks, partnerships }) => {
  const findCenter = (user) =>
    user.centerId && centers.getCenter(user.centerId);

  const serializeNetwork = (network, user, pin) => {
    const partnership = partnerships.findPartnership(user.centerId, network.id);
    return {
      ...network,
      status: partnership?.status ?? null,
      reason: partnership?.reason ?? null,
      coversCenter: pin && partnerships.isPointCovered(network.id, pin),
      hospitals: networks.listHospitals(network.id),
    };
  };

  return [
    {
      method: "get",
      path: "/networks",
      summary:
        "List hospital networks. coversCenter is for lat and lng if given, else for the center's pin",
      access: "signedIn",
      query: networkListSchema,
      handle: ({ user, query }) => {
        const pin = query.lat === undefined ? findCenter(user) : query;
        return {
          items: networks
            .listNetworks()
            .map((network) => serializeNetwork(network, user, pin)),
          nextCursor: null,
        };
      },
    },
    {
      method: "get",
      path: "/networks/:id",
      summary: "Get a network with its hospitals and service areas",
      access: "signedIn",
      handle: ({ user, params }) => ({
        ...serializeNetwork(
          networks.getNetwork(params.id),
          user,
          findCenter(user),
        ),
        serviceAreas: networks.listServiceAreas(params.id),
      }),
    },
    {
      method: "post",
      path: "/networks/:id/join",
      summary:
        "Ask to join a network. Approved when the center's pin is in a service area",
      access: "center",
      handle: ({ user, params }) =>
        partnerships.joinNetwork(
          findCenter(user),
          networks.getNetwork(params.id).id,
        ),
    },
  ];
};
