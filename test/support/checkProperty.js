import fc from "fast-check";

/** Runs a fast-check property with a fixed seed. PROPERTY_SEED explores others. */
export const checkProperty = (property, options) =>
  fc.assert(property, {
    seed: Number(process.env.PROPERTY_SEED ?? 1),
    numRuns: 200,
    ...options,
  });
