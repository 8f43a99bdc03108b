import { useState } from "react";
import DevPanel from "./DevPanel.js";
import { useDevState } from "./useDevServer.js";

/** A strip above the app with the latest sign-in code. Renders nothing without a dev server. */
const PanelBar = ({ phone }) => {
  const { data: state } = useDevState();
  const [isOpen, setIsOpen] = useState(false);
  if (!state) return null;
  const codeMessage = state.messages.find(({ code }) => code);

  return (
    <>
      <div className="preview-bar">
        <span>
          {codeMessage
            ? `Code for ${codeMessage.to}`
            : "Sign-in codes appear here"}
        </span>
        <code>{codeMessage?.code}</code>
        <button aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
          {isOpen ? "Back to app" : "Dev panel"}
        </button>
      </div>
      <div className="preview-sheet" hidden={!isOpen}>
        <DevPanel phone={phone} />
      </div>
    </>
  );
};

export default PanelBar;
