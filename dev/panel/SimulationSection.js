import { useStore } from "zustand";
import { postDevJson } from "./devClient.js";
import PanelSection from "./PanelSection.js";
import { playEventScript } from "./playEventScript.js";
import { useDevAction } from "./useDevServer.js";

const SimulationSection = ({ phone, demoRiders }) => {
  const role = useStore(phone.sessionStore, (session) => session.account?.role);
  const hasSocket = useStore(phone.store, (state) => state.openSocketCount > 0);
  const riderRequest = useDevAction(() => postDevJson("/demo-riders"));
  const playback = useDevAction(() => playEventScript(phone));
  const listedRiders = demoRiders.filter(
    (rider) => rider.isActive || rider === demoRiders.at(-1),
  );

  return (
    <PanelSection
      title="Watch a delivery"
      error={riderRequest.error ?? playback.error}
    >
      <small>
        Place an order as the center. A demo rider delivers it in about two
        minutes.
      </small>
      <button className="primary" onClick={() => riderRequest.mutate()}>
        Send a demo rider
      </button>
      {listedRiders.map(({ name, status }) => (
        <p key={name} role="status">
          <b>{name}</b> {status}
        </p>
      ))}
      <button
        title="Replays a delivery on a center's Home, or an offer on a rider's. Nothing is saved."
        disabled={!role || !hasSocket || playback.isPending}
        onClick={() => playback.mutate()}
      >
        {playback.isPending
          ? "Playing on the Home tab…"
          : "Play scripted events"}
      </button>
    </PanelSection>
  );
};

export default SimulationSection;
