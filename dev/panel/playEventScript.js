import { fetchDevJson } from "./devClient.js";

/** The scripted realtime emitter: delivers `role`'s script to the app as if the socket had. */
export async function playEventScript(phone, role) {
  const { token } = phone.sessionStore.getState();
  const scripts = await fetchDevJson("/event-scripts");
  for (const { durationMs, ...event } of scripts[role]) {
    if (phone.sessionStore.getState().token !== token) return;
    phone.emitRealtimeEvent(event);
    await new Promise((resolve) => setTimeout(resolve, durationMs));
  }
}
