import { PROFILES } from "../graph/profiles.js";

// The traffic factors in estimates/baseline.js were measured against these speeds, so the two change
// together, and `maxspeed` tags are ignored. A `*_link` road takes the speed of its class.
const FREE_FLOW_KMH_BY_CLASS = new Map([
  ["motorway", 80],
  ["trunk", 40],
  ["primary", 35],
  ["secondary", 34],
  ["tertiary", 25],
  ["unclassified", 20],
  ["residential", 20],
  ["road", 20],
  ["living_street", 10],
  ["service", 10],
  ["track", 10],
]);

const ALLOWED_ACCESS = new Set([
  "yes",
  "designated",
  "permissive",
  "destination",
  "delivery",
  "customers",
  "unknown",
]);
const FIXED_BARRIERS = new Set([
  "block",
  "bollard",
  "cycle_barrier",
  "fence",
  "jersey_barrier",
  "stile",
  "turnstile",
  "wall",
]);

const TWO_WAY = { forward: true, backward: true };
const FORWARD_ONLY = { forward: true, backward: false };
const BACKWARD_ONLY = { forward: false, backward: true };
const DIRECTIONS_BY_ONEWAY_VALUE = new Map([
  ["yes", FORWARD_ONLY],
  ["true", FORWARD_ONLY],
  ["1", FORWARD_ONLY],
  ["-1", BACKWARD_ONLY],
  ["reverse", BACKWARD_ONLY],
  // The direction changes with the time of day, so neither is safe to route.
  ["reversible", { forward: false, backward: false }],
]);

const findFirstTag = (tags, keys) =>
  keys.map((key) => tags[key]).find((value) => value !== undefined);

const hasAccess = (tags, profile, defaultAccess) => {
  const access =
    findFirstTag(tags, [...profile.transportModes, "access"]) ?? defaultAccess;
  return access.split(";").some((value) => ALLOWED_ACCESS.has(value.trim()));
};

const getDirections = (tags, profile) => {
  const isImplied =
    tags.junction === "roundabout" ||
    tags.junction === "circular" ||
    tags.highway === "motorway";
  const keys = [
    ...profile.transportModes.map((mode) => `oneway:${mode}`),
    "oneway",
  ];
  const oneway = findFirstTag(tags, keys) ?? (isImplied ? "yes" : "no");
  return DIRECTIONS_BY_ONEWAY_VALUE.get(oneway) ?? TWO_WAY;
};

/** Interprets a way's tags. Returns null unless some profile may drive the way. */
export const getRoadAttributes = (tags) => {
  const roadClass = tags.highway?.replace(/_link$/, "");
  if (!FREE_FLOW_KMH_BY_CLASS.has(roadClass) || tags.area === "yes")
    return null;

  const isExpressway = roadClass === "motorway" || tags.motorroad === "yes";
  let forwardProfiles = 0;
  let backwardProfiles = 0;
  for (const profile of PROFILES) {
    if (
      !hasAccess(tags, profile, "yes") ||
      (isExpressway && !profile.usesExpressways)
    )
      continue;
    const { forward, backward } = getDirections(tags, profile);
    if (forward) forwardProfiles |= profile.mask;
    if (backward) backwardProfiles |= profile.mask;
  }
  if (forwardProfiles === 0 && backwardProfiles === 0) return null;
  return {
    roadClass,
    metersPerSecond: FREE_FLOW_KMH_BY_CLASS.get(roadClass) / 3.6,
    forwardProfiles,
    backwardProfiles,
  };
};

/** True for a node that no profile may pass, such as a bollard or a private gate. */
export const isClosedBarrier = (tags) => {
  if (!tags.barrier) return false;
  const defaultAccess = FIXED_BARRIERS.has(tags.barrier) ? "no" : "yes";
  return !PROFILES.some((profile) => hasAccess(tags, profile, defaultAccess));
};
