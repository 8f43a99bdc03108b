import {
  getArcEdge,
  isForwardArc,
  listEdgePoints,
} from "../graph/roadGraph.js";

/** How many of the arc's `pointCount` shape points come before `position`, in driving order. */
const countPointsBefore = (position, arc, pointCount) => {
  const countAlongEdge = position.segmentIndex + 1;
  return isForwardArc(arc) ? countAlongEdge : pointCount - countAlongEdge;
};

/** The points of a path along `arcs`, from the RoadPosition `start` to the RoadPosition `end`. */
export const listPathPoints = (graph, { arcs, start, end }) => {
  const pathPoints = [start.point];
  arcs.forEach((arc, index) => {
    const points = listEdgePoints(graph, getArcEdge(arc));
    if (!isForwardArc(arc)) points.reverse();
    // An arc's first point repeats the last point of the arc before it.
    const startIndex =
      index === 0 ? countPointsBefore(start, arc, points.length) : 1;
    const endIndex =
      index === arcs.length - 1
        ? countPointsBefore(end, arc, points.length)
        : points.length;
    pathPoints.push(...points.slice(startIndex, endIndex));
  });
  pathPoints.push(end.point);
  return pathPoints;
};
