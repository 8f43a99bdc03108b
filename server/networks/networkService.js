import { randomUUID } from "node:crypto";
import { bbox } from "@turf/bbox";
import { simplify } from "@turf/simplify";
import { Refusal } from "../Refusal.js";
import { prepareNetworkQueries } from "./networkQueries.js";

// Under a pixel when the whole area fills a phone's screen.
const DISPLAY_TOLERANCE_RATIO = 1 / 2000;

const toServiceAreaRow = (networkId, polygon) => {
  const [west, south, east, north] = bbox(polygon, { recompute: true });
  const tolerance =
    Math.max(east - west, north - south) * DISPLAY_TOLERANCE_RATIO;
  return {
    id: randomUUID(),
    networkId,
    west,
    south,
    east,
    north,
    displayPolygon: JSON.stringify(
      simplify(polygon, { tolerance, highQuality: true }),
    ),
    polygon: JSON.stringify(polygon),
  };
};

export const createNetworkService = ({
  database,
  runTransaction,
  partnerships,
}) => {
  const queries = prepareNetworkQueries(database);

  const listNetworks = () => queries.list.all();
  const findNetworkByName = (name) => queries.findByName.get(name);
  const findHospital = (hospitalId) => queries.findHospital.get(hospitalId);
  const listHospitals = (networkId) => queries.listHospitals.all(networkId);

  const getNetwork = (networkId) => {
    const network = queries.findById.get(networkId);
    if (!network) throw new Refusal("not_found");
    return network;
  };

  const listServiceAreas = (networkId) =>
    queries.listServiceAreas.all(networkId).map(({ id, displayPolygon }) => ({
      id,
      networkId,
      polygon: JSON.parse(displayPolygon),
    }));

  const addNetwork = ({ name, slaMinutesRoutine, slaMinutesUrgent }) => {
    const network = {
      id: randomUUID(),
      name,
      slaMinutesRoutine,
      slaMinutesUrgent,
    };
    queries.insert.run(network);
    return network;
  };

  /** Adds hospitals, or updates those with the same name. An absent `tier` or `address` keeps its value. */
  const saveHospitals = (networkId, hospitals) =>
    runTransaction(() => {
      for (const { name, lat, lng, tier = null, address = null } of hospitals) {
        queries.upsertHospital.run({
          id: randomUUID(),
          networkId,
          name,
          lat,
          lng,
          tier,
          address,
        });
      }
    });

  /** `polygons` are GeoJSON Polygons or MultiPolygons. Returns the number of approvals lost. */
  const replaceServiceAreas = (networkId, polygons) => {
    const rows = polygons.map((polygon) =>
      toServiceAreaRow(networkId, polygon),
    );
    return runTransaction(() => {
      queries.deleteServiceAreas.run(networkId);
      for (const row of rows) queries.insertServiceArea.run(row);
      return partnerships.recheckApprovals({ networkId });
    });
  };

  return {
    listNetworks,
    getNetwork,
    findNetworkByName,
    findHospital,
    listHospitals,
    listServiceAreas,
    addNetwork,
    saveHospitals,
    replaceServiceAreas,
  };
};
