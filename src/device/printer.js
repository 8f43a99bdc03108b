import { printAsync } from "expo-print";

// iOS rejects with this code when the user closes the print dialog.
const DIALOG_CLOSED_CODE = "ERR_PRINT_INCOMPLETE";

export const printer = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      if (error.code !== DIALOG_CLOSED_CODE) throw error;
    }
  },
};
