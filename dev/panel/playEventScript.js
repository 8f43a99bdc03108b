import { fetchDevJson } from "./devClient.js";

/** The scripted realtime emitter: delivers the signed-in role's script as if the socket had. */
export const playEventScript = async (phone) => {
  const { token, account } = phone.sessionStore.getState();
  const scriptName = account.center ? `center/${account.center.id}` : "rider";
  const script = await fetchDevJson(`/event-scripts/${scriptName}`);
  for (const { durationMs, ...event } of script) {
    if (phone.sessionStore.getState().token !== token) return;
    phone.emitRealtimeEvent(event);
    await new Promise((resolve) => setTimeout(resolve, durationMs));
  }
};
