import { toColomboDate } from "@labpalam/rules";
import { useClockSelector } from "./useClockSelector.js";

/** Returns the Colombo date as YYYY-MM-DD, and re-renders at midnight. */
export const useToday = () => useClockSelector(toColomboDate);
