import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

const A4_POINTS = { width: 595, height: 842 };

const shareFile = async ({
  fileName,
  mimeType,
  content,
  encoding = "utf8",
}) => {
  const file = new File(Paths.cache, fileName);
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
};

const sharePdf = async ({ fileName, html }) => {
  // expo-print gives its file a random name, so the content is written again as `fileName`.
  const { base64 } = await printToFileAsync({
    html,
    base64: true,
    ...A4_POINTS,
  });
  await shareFile({
    fileName,
    mimeType: "application/pdf",
    content: base64,
    encoding: "base64",
  });
};

/** @type {import("./index.js").Files} */
export const files = { shareFile, sharePdf };
