import { device } from "../device/index.js";
import { apiClient } from "./apiClient.js";

/** `date` is any YYYY-MM-DD date in the period. */
export const getReport = (period, date) =>
  apiClient.get("/reports", { params: { period, date } });

export const shareReportCsv = async (period, date) => {
  // Decoding the body as text would strip the BOM that a spreadsheet needs to read Sinhala and Tamil.
  const csvBuffer = await apiClient.get("/reports/export", {
    params: { period, date },
    responseType: "arraybuffer",
  });
  await device.files.shareFile({
    fileName: `labpalam-${period}-${date}.csv`,
    mimeType: "text/csv",
    content: new Uint8Array(csvBuffer),
  });
};
