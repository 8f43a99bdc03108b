/** Each scan step takes the tone of the status that awaits it. */
export const STEP_APPEARANCE = {
  pickup: { tone: "blue", icon: "cube-outline" },
  delivery: { tone: "purple", icon: "business-outline" },
};
