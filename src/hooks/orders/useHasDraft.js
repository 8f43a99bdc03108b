import { useDraftStore } from "../../stores/draftStore.js";

/** Selects a boolean, so that typing in the order form does not re-render the caller. */
export const useHasDraft = () => useDraftStore((state) => state.draft !== null);
