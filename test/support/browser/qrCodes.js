import { readFileSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import QRCode from "qrcode";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

const FRAME_SIZE = 480;
const MODULE_SIZE = 6;
const WHITE_LUMA = 235;
const BLACK_LUMA = 16;
const NEUTRAL_CHROMA = 128;

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      new URL(import.meta.resolve("zxing-wasm/reader/zxing_reader.wasm")),
    ),
  },
});

/** Returns the text of the QR code in a PNG, or null when none decodes. */
export const decodeQr = async (pngBytes) => {
  const [result] = await readBarcodes(new Uint8Array(pngBytes), {
    formats: ["QRCode"],
    tryInvert: false,
  });
  return result?.text ?? null;
};

/** Writes a one-frame Y4M video of a QR code holding `text`, for Chromium's fake camera. */
export const writeQrVideo = async (filePath, text) => {
  const { modules } = QRCode.create(text);
  const qrSize = modules.size * MODULE_SIZE;
  const margin = (FRAME_SIZE - qrSize) / 2;
  const luma = Buffer.alloc(FRAME_SIZE ** 2, WHITE_LUMA);
  for (let y = 0; y < qrSize; y += 1) {
    for (let x = 0; x < qrSize; x += 1) {
      if (
        modules.get(Math.floor(y / MODULE_SIZE), Math.floor(x / MODULE_SIZE))
      ) {
        luma[(margin + y) * FRAME_SIZE + margin + x] = BLACK_LUMA;
      }
    }
  }
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(filePath, [
    header,
    luma,
    Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA),
  ]);
};
