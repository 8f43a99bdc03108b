import { isInSriLanka } from "@labpalam/rules";
import { bbox } from "@turf/bbox";
import {
  getNetworkByName,
  resolveFileArgument,
  runWithServices,
} from "./commandContext.js";
import { formatCount } from "./formatting.js";
import { parseHospitalCsv } from "./imports/hospitalCsv.js";
import { readImportFile } from "./imports/importFile.js";
import { parseServiceAreas } from "./imports/serviceAreaGeoJson.js";

const warnIfOutsideSriLanka = (label, point) => {
  if (!isInSriLanka(point))
    console.warn(
      `warning: ${label} is outside Sri Lanka, at lat ${point.lat}, lng ${point.lng}.`,
    );
};

const getCenterPoint = (polygon) => {
  const [west, south, east, north] = bbox(polygon);
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
};

const importHospitals = (filePath, options) =>
  runWithServices(({ networks }) => {
    const network = getNetworkByName(networks, options.network);
    const hospitals = readImportFile(filePath, parseHospitalCsv);
    const previousCount = networks.listHospitals(network.id).length;
    networks.saveHospitals(network.id, hospitals);
    const addedCount =
      networks.listHospitals(network.id).length - previousCount;
    for (const hospital of hospitals)
      warnIfOutsideSriLanka(`"${hospital.name}"`, hospital);
    console.log(
      `Imported ${formatCount(hospitals.length, "hospital")} into "${network.name}": ${addedCount} added, ${hospitals.length - addedCount} updated.`,
    );
  });

const importAreas = (filePath, options) =>
  runWithServices(({ networks }) => {
    const network = getNetworkByName(networks, options.network);
    const polygons = readImportFile(filePath, parseServiceAreas);
    const previousCount = networks.listServiceAreas(network.id).length;
    const lostApprovalCount = networks.replaceServiceAreas(
      network.id,
      polygons,
    );
    polygons.forEach((polygon, index) =>
      warnIfOutsideSriLanka(`area ${index + 1}`, getCenterPoint(polygon)),
    );
    console.log(
      `Imported ${formatCount(polygons.length, "service area")} into "${network.name}", replacing ${previousCount}. ${formatCount(lostApprovalCount, "center")} lost approval.`,
    );
  });

const addImportCommand = (parentCommand) =>
  parentCommand
    .command("import")
    .requiredOption("--network <name>", "the network's name");

export const registerImportCommands = (program) => {
  addImportCommand(
    program.command("hospitals").description("import a network's hospitals"),
  )
    .description("add hospitals, and update those with the same name")
    .argument(
      "<file>",
      "a CSV file with name, lat, lng, and optionally tier and address",
      resolveFileArgument,
    )
    .action(importHospitals);
  addImportCommand(
    program.command("areas").description("import a network's service areas"),
  )
    .description("replace the service areas, and recheck approved centers")
    .argument(
      "<file>",
      "a GeoJSON file of Polygons or MultiPolygons",
      resolveFileArgument,
    )
    .action(importAreas);
};
