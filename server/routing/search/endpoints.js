import {
  getArcSource,
  getBackwardArc,
  getForwardArc,
  isArcOpen,
  isForwardArc,
} from "../graph/roadGraph.js";

/**
 * A search runs between junctions, but a trip starts and ends part-way along an edge. A link is the
 * part of an arc between such a RoadPosition and a junction: `{arc, junction, meters, seconds}`.
 */

const getFractionAlongArc = (position, arc) =>
  isForwardArc(arc) ? position.fraction : 1 - position.fraction;

const listLinks = (graph, profile, edge, getFraction, getJunction) => {
  const links = [];
  for (const arc of [getForwardArc(edge), getBackwardArc(edge)]) {
    const fraction = getFraction(arc);
    // A position exactly on a junction drives none of the arc, so a one-way rule does not bind it.
    if (fraction === 0 || (fraction > 0 && isArcOpen(graph, arc, profile))) {
      links.push({
        arc,
        junction: getJunction(arc),
        meters: fraction * graph.edgeMeters[edge],
        seconds: fraction * graph.edgeSeconds[edge],
      });
    }
  }
  return links;
};

export const listDepartureLinks = (graph, profile, start) => {
  const getFraction = (arc) => 1 - getFractionAlongArc(start, arc);
  return listLinks(
    graph,
    profile,
    start.edge,
    getFraction,
    (arc) => graph.arcTargets[arc],
  );
};

export const listArrivalLinks = (graph, profile, end) => {
  const getFraction = (arc) => getFractionAlongArc(end, arc);
  return listLinks(graph, profile, end.edge, getFraction, (arc) =>
    getArcSource(graph, arc),
  );
};

/** The link from `start` to `end` that passes no junction, or undefined when there is none. */
export const findDirectLink = (graph, profile, start, end) => {
  if (start.edge !== end.edge) return undefined;
  const getFraction = (arc) =>
    getFractionAlongArc(end, arc) - getFractionAlongArc(start, arc);
  return listLinks(graph, profile, start.edge, getFraction, () => null)[0];
};
