import App from "../App.js";
import PanelBar from "./panel/PanelBar.js";
import "./preview.css";

const PhonePreview = () => (
  <div className="phone-preview">
    <PanelBar phone={window.phoneHandle} />
    <App />
  </div>
);

export default PhonePreview;
