import { AxeBuilder } from "@axe-core/playwright";
import { writeQrVideo } from "./qrCodes.js";

/** Drives the stand-ins in `page`. dev/standIns/standInStore.js lists the controls and records. */
export const createPhoneDriver = (page, cameraVideoPath) => {
  const callStandIns = (name, ...args) =>
    page.evaluate((call) => globalThis.standIns[call.name](...call.args), {
      name,
      args,
    });
  const setControls = (controls) => callStandIns("setControls", controls);
  const getState = () =>
    page.evaluate(() => globalThis.standIns.store.getState());

  /** `predicate` runs in the page, so it cannot use the test's variables. Resolves to the state. */
  const waitForState = async (predicate) => {
    await page.waitForFunction(`(${predicate})(standIns.store.getState())`);
    return getState();
  };

  return {
    page,
    setControls,
    getState,
    waitForState,
    emitRealtimeEvent: (event) => callStandIns("emitRealtimeEvent", event),
    tapNotification: (id) => callStandIns("tapNotification", id),
    waitForSocket: () => waitForState((state) => state.openSocketCount > 0),

    /** Keeps storage and controls, and clears the records. */
    restartApp: () => page.reload(),

    /** Sets the position and, if location updates are running, delivers one fix. */
    async moveTo({ lat, lng }) {
      await setControls({ position: { lat, lng } });
      await callStandIns("emitFix");
    },

    /** Waits for the camera, then reports `code` to it `frameCount` times in one tick. */
    async showCode(code, frameCount = 1) {
      await waitForState((state) => state.cameraActive);
      await callStandIns("showCode", code, frameCount);
    },

    /** Feeds expo-camera a video of a real QR code, until `webcamEnabled` is set to false. */
    async showQrVideo(text) {
      await setControls({ webcamEnabled: false });
      await writeQrVideo(cameraVideoPath, text);
      await setControls({ webcamEnabled: true });
    },

    async waitForSharedFile() {
      const { sharedFiles } = await waitForState(
        (state) => state.sharedFiles.length > 0,
      );
      const file = sharedFiles.at(-1);
      return { ...file, bytes: Buffer.from(file.bytes) };
    },

    async waitForPrintedHtml() {
      const { printedDocuments } = await waitForState(
        (state) => state.printedDocuments.length > 0,
      );
      return printedDocuments.at(-1);
    },

    /** Opens `html` in a page of its own, to read or screenshot a printed document. */
    async renderHtml(html) {
      const documentPage = await page
        .context()
        .browser()
        .newPage({ viewport: { width: 794, height: 1123 } });
      await documentPage.setContent(html);
      return documentPage;
    },

    /** Returns one line for each element with a serious or critical axe violation. */
    async findAccessibilityViolations() {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      return violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) =>
          nodes.map(
            ({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`,
          ),
        );
    },

    takeScreenshot: (path) => page.screenshot({ path, animations: "disabled" }),
  };
};
