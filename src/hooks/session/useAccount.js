import { useSessionStore } from "../../stores/sessionStore.js";

/** Returns the last reply of GET /me. It is never null inside a role's navigator. */
export const useAccount = () => useSessionStore((session) => session.account);
