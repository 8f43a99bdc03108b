// Exports the browser build once, for all of the browser tests.
import { runExpo } from "../../dev/runExpo.js";
import { WEB_EXPORT_DIRECTORY } from "./browser/serveWebApp.js";

const options = ["--platform", "web", "--output-dir", WEB_EXPORT_DIRECTORY];
runExpo(["export", ...options, "dev"]);
