const STEP_MULTIPLIERS = [1, 2, 3, 5, 10];

/** Returns a round, whole axis step such that `sectionCount` steps exceed `maxValue`. */
export const getAxisStep = (maxValue, sectionCount) => {
  const minimumStep = Math.floor(maxValue / sectionCount) + 1;
  const magnitude = 10 ** (String(minimumStep).length - 1);
  return (
    magnitude *
    STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minimumStep)
  );
};
