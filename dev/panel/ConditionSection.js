import { useStore } from "zustand";
import PanelSection from "./PanelSection.js";

const SWITCHES = [
  { label: "Offline", control: "offline", onValue: true, offValue: false },
  {
    label: "Use webcam",
    control: "webcamEnabled",
    onValue: true,
    offValue: false,
  },
  {
    label: "Deny location",
    control: "locationPermission",
    onValue: "denied",
    offValue: "granted",
  },
  {
    label: "Deny camera",
    control: "cameraPermission",
    onValue: "denied",
    offValue: "granted",
  },
];

const ConditionSection = ({ phone }) => {
  const controls = useStore(phone.store);

  return (
    <PanelSection title="This phone">
      <div className="panel-tiles">
        {SWITCHES.map(({ label, control, onValue, offValue }) => (
          <label key={control}>
            <input
              type="checkbox"
              checked={controls[control] === onValue}
              onChange={({ target }) =>
                phone.setControls({
                  [control]: target.checked ? onValue : offValue,
                })
              }
            />
            {label}
          </label>
        ))}
      </div>
    </PanelSection>
  );
};

export default ConditionSection;
