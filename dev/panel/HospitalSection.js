import { getDevUrl, postDevJson } from "./devClient.js";
import PanelSection from "./PanelSection.js";
import { useDevAction } from "./useDevServer.js";

const HospitalSection = ({ logins, pendingRiders }) => {
  const { mutate: verifyRider, error } = useDevAction((riderId) =>
    postDevJson(`/riders/${riderId}/verify`),
  );

  return (
    <PanelSection title="Hospital portal" error={error}>
      <div className="panel-row">
        {logins.map(({ label, login }) => (
          <a
            key={login}
            title={login}
            href={getDevUrl(`/portal/${login}`)}
            target="_blank"
            rel="noreferrer"
          >
            {label}
          </a>
        ))}
      </div>
      {pendingRiders.map(({ id, name }) => (
        <button key={id} onClick={() => verifyRider(id)}>
          Verify rider {name}
        </button>
      ))}
    </PanelSection>
  );
};

export default HospitalSection;
