import { i18n } from "../services/i18n.js";

export const formatSampleName = (line) =>
  line.type === "other" && line.otherLabel
    ? line.otherLabel
    : i18n.t(`orders:sampleTypes.${line.type}`);

/** Returns text such as "Blood × 2, Tissue × 1". Lines with the same name are summed. */
export const formatSampleSummary = (lines) => {
  const quantityByName = new Map();
  for (const line of lines) {
    const name = formatSampleName(line);
    quantityByName.set(name, (quantityByName.get(name) ?? 0) + line.quantity);
  }
  return Array.from(
    quantityByName,
    ([name, quantity]) => `${name}\u00a0×\u00a0${quantity}`,
  ).join(", ");
};
