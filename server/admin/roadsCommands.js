import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import cliProgress from "cli-progress";
import { getJunctionCount } from "../routing/graph/roadGraph.js";
import { importRoads } from "../routing/import/roadImport.js";
import { loadRoadMap } from "../routing/roadMapFile.js";
import { parseRouteRequest } from "../routing/routeRequest.js";
import { createRoutingService } from "../routing/routingService.js";
import {
  getDataDirectory,
  resolveFileArgument,
  runWithServices,
} from "./commandContext.js";

const runImport = async (extractPath) => {
  const dataDirectory = getDataDirectory();
  const progressBar = new cliProgress.SingleBar({
    format: "[{bar}] {percentage}% {stage}",
    noTTYOutput: true,
  });
  progressBar.start(1, 0, { stage: "Starting" });
  const { graph } = await importRoads({
    extractPath,
    dataDirectory,
    onProgress: (fraction, stage) => progressBar.update(fraction, { stage }),
  }).finally(() => progressBar.stop());

  const kilometers = Math.round(
    graph.edgeMeters.reduce((sum, meters) => sum + meters, 0) / 1000,
  );
  console.log(
    `Imported ${getJunctionCount(graph)} junctions and ${kilometers} km of road. Restart the server to use them.`,
  );
};

/** Yields one line for each request, so that output and input stay aligned when a request is invalid. */
async function* answerRouteRequests(routing, input) {
  let lineNumber = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    lineNumber++;
    if (line.trim() === "") continue;
    const { request, error } = parseRouteRequest(line);
    if (error) {
      console.error(`Line ${lineNumber}: ${error}`);
      process.exitCode = 1;
    }
    yield `${JSON.stringify(error ? { error } : routing.findRoute(request))}\n`;
  }
}

const runRoute = ({ database, clock, logger }) => {
  const roadMap = loadRoadMap(getDataDirectory());
  const routing = createRoutingService({ database, clock, roadMap, logger });
  return pipeline(answerRouteRequests(routing, process.stdin), process.stdout);
};

export const registerRoadsCommands = (program) => {
  const roads = program
    .command("roads")
    .description("import and query the road map");
  roads
    .command("import")
    .description("replace the road map with an OpenStreetMap extract")
    .argument("<file>", "an .osm.pbf file", resolveFileArgument)
    .action(runImport);
  roads
    .command("route")
    .description(
      'answer each JSON line of stdin: {"from":{lat,lng},"to":{lat,lng},"at"?,"vehicle"?}',
    )
    .action(() => runWithServices(runRoute));
};
