import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import App from "../App.js";
import { handleLocationFixes } from "../src/services/pingService.js";
import DesktopPreview from "./DesktopPreview.js";
import { createPhoneHandle } from "./panel/createPhoneHandle.js";
import PhonePreview from "./PhonePreview.js";
import { installStandIns } from "./standIns/index.js";
import { defineLocationTask } from "./standIns/location.js";

const DESKTOP_MIN_WIDTH = 860;

if (window.innerWidth >= DESKTOP_MIN_WIDTH) {
  registerRootComponent(DesktopPreview);
} else {
  installStandIns();
  defineLocationTask(handleLocationFixes);
  window.phoneHandle = createPhoneHandle();
  // Inside DesktopPreview's iframe, the panel belongs to the outer page.
  registerRootComponent(window.frameElement ? App : PhonePreview);
}
