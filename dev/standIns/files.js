import { appendRecord } from "./standInStore.js";

const convertToBytes = (content, encoding) => {
  if (typeof content !== "string") return content;
  if (encoding === "base64")
    return Uint8Array.from(atob(content), (character) =>
      character.charCodeAt(0),
    );
  return new TextEncoder().encode(content);
};

const shareFile = async ({ fileName, mimeType, content, encoding }) => {
  const bytes = convertToBytes(content, encoding);
  appendRecord("sharedFiles", { fileName, mimeType, bytes });

  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};

/** A download takes the place of the share sheet. */
export const files = {
  shareFile,
  // A page cannot make a PDF, so this downloads the HTML that a phone would convert.
  sharePdf: ({ fileName, html }) =>
    shareFile({
      fileName: `${fileName}.html`,
      mimeType: "text/html",
      content: html,
    }),
};
