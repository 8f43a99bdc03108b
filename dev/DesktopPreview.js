import { useState } from "react";
import DevPanel from "./panel/DevPanel.js";
import "./preview.css";

// Read once: the panel edits the address, and a changed src would reload the app.
const APP_URL = window.location.href;

/** The app runs in an iframe so that its window, dialogs and breakpoints are those of a phone. */
const DesktopPreview = () => {
  const [phone, setPhone] = useState();

  return (
    <div className="desktop-preview">
      <iframe
        title="LabPalam"
        src={APP_URL}
        onLoad={({ target }) => setPhone(target.contentWindow.phoneHandle)}
      />
      <div className="preview-side">{phone && <DevPanel phone={phone} />}</div>
    </div>
  );
};

export default DesktopPreview;
