import { appendRecord } from "./standInStore.js";

const frame = document.createElement("iframe");
frame.style.cssText = "position: fixed; visibility: hidden";
frame.onload = () => frame.contentWindow.print();

/** expo-print's web build ignores its HTML and prints the page, so this prints from a frame. */
export const printer = {
  async printHtml(html) {
    appendRecord("printedDocuments", html);
    frame.srcdoc = html;
    document.body.append(frame);
  },
};
