import { config } from "../standIns/config.js";
import ConditionSection from "./ConditionSection.js";
import HospitalSection from "./HospitalSection.js";
import MessageSection from "./MessageSection.js";
import OrderSection from "./OrderSection.js";
import SignInSection from "./SignInSection.js";
import SimulationSection from "./SimulationSection.js";
import { useDevState } from "./useDevServer.js";
import "./panel.css";

/** `phone` comes from createPhoneHandle. */
const DevPanel = ({ phone }) => {
  const { data: state, isError } = useDevState();

  return (
    <aside className="panel" aria-label="Dev panel">
      <h1>
        LabPalam <small>Dev panel. Each tab is a separate phone.</small>
      </h1>
      {isError && (
        <p role="alert">
          No dev server answers at {config.apiUrl}. Run npm run dev, then
          reload.
        </p>
      )}
      {state && (
        <div className="panel-columns">
          <div>
            <SignInSection phone={phone} logins={state.logins.app} />
            <SimulationSection phone={phone} demoRiders={state.demoRiders} />
            <HospitalSection
              logins={state.logins.portal}
              pendingRiders={state.pendingRiders}
            />
          </div>
          <div>
            <MessageSection messages={state.messages} />
            {/* The key moves the selection to each new order. */}
            <OrderSection
              key={state.orders[0].id}
              phone={phone}
              orders={state.orders}
            />
            <ConditionSection phone={phone} />
          </div>
        </div>
      )}
    </aside>
  );
};

export default DevPanel;
