import FlatQueue from "flatqueue";
import { getArcEdge, getJunctionCount } from "./roadGraph.js";

/** Free-flow seconds from `source` to every junction (Dijkstra), and Infinity where there is no path. */
export const computeTravelTimes = (graph, source, canUseArc) => {
  const { junctionArcOffsets, junctionArcs, arcTargets, edgeSeconds } = graph;
  const seconds = new Float64Array(getJunctionCount(graph)).fill(Infinity);
  const queue = new FlatQueue();
  seconds[source] = 0;
  queue.push(source, 0);

  while (queue.length > 0) {
    const queuedSeconds = queue.peekValue();
    const junction = queue.pop();
    if (queuedSeconds > seconds[junction]) continue;
    for (
      let index = junctionArcOffsets[junction];
      index < junctionArcOffsets[junction + 1];
      index++
    ) {
      const arc = junctionArcs[index];
      const target = arcTargets[arc];
      const targetSeconds = queuedSeconds + edgeSeconds[getArcEdge(arc)];
      if (targetSeconds < seconds[target] && canUseArc(arc)) {
        seconds[target] = targetSeconds;
        queue.push(target, targetSeconds);
      }
    }
  }
  return seconds;
};
