import { collectRoadNetwork } from "../../server/routing/import/roadNetwork.js";

/** Converts `[{tags, positions: [[lng, lat]]}]` to OpenStreetMap elements. Equal positions become one node. */
export const toOsmElements = (roads) => {
  const nodesByPosition = new Map();
  const getNodeId = ([lon, lat]) => {
    const key = `${lon} ${lat}`;
    if (!nodesByPosition.has(key))
      nodesByPosition.set(key, {
        type: "node",
        id: nodesByPosition.size + 1,
        lat,
        lon,
      });
    return nodesByPosition.get(key).id;
  };
  const ways = roads.map(({ tags, positions }, index) => ({
    type: "way",
    id: index + 1,
    tags,
    refs: positions.map(getNodeId),
  }));
  return [...nodesByPosition.values(), ...ways];
};

/** Passes drawn roads through the same import as an extract. */
export const collectDrawnNetwork = (roads) => {
  const elements = toOsmElements(roads);
  return collectRoadNetwork((visitElement) => elements.forEach(visitElement));
};
