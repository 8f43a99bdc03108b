// Renders every image in src/assets/. Run it after changing a drawing: node dev/artwork/renderAssets.js
import { fileURLToPath } from "node:url";
import { launchChromium } from "../launchChromium.js";
import { drawLogo } from "./logo.js";
import { MARKER_DRAWINGS, MARKER_SIZE } from "./markers.js";

const images = [
  { name: "logo", size: 768, svg: drawLogo() },
  { name: "icon", size: 1024, svg: drawLogo({ scale: 0.68, opaque: true }) },
  // Android launchers may crop an adaptive icon to a circle 61% as wide as the image.
  { name: "adaptiveIcon", size: 1024, svg: drawLogo({ scale: 0.46 }) },
  { name: "notificationIcon", size: 96, svg: drawLogo() },
  ...Object.entries(MARKER_DRAWINGS).flatMap(([name, svg]) => [
    { name: `markers/${name}`, size: MARKER_SIZE, svg },
    { name: `markers/${name}@2x`, size: MARKER_SIZE * 2, svg },
    { name: `markers/${name}@3x`, size: MARKER_SIZE * 3, svg },
  ]),
];

const browser = await launchChromium();
const page = await browser.newPage();
for (const { name, size, svg } of images) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
  await page.screenshot({
    path: fileURLToPath(
      new URL(`../../src/assets/${name}.png`, import.meta.url),
    ),
    omitBackground: true,
  });
}
await browser.close();
