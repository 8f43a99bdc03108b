import { MD3DarkTheme, MD3LightTheme } from "react-native-paper";

export const SPACING = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };
export const RADIUS = { control: 8, card: 12, round: 999 };
export const TOUCH_TARGET = 48;

/** Colours that are the same in both themes, because a camera reads or supplies the backdrop. */
export const FIXED_COLORS = {
  qrInk: "#000000",
  qrPaper: "#ffffff",
  scannerBackground: "#000000",
  scannerOverlay: "rgba(0, 0, 0, 0.65)",
  scannerFrame: "#4cd964",
  onScanner: "#ffffff",
};

const LIGHT_PALETTE = {
  header: "#0071ce",
  primary: "#0071ce",
  onPrimary: "#ffffff",
  page: "#f5f7fa",
  card: "#ffffff",
  text: "#333333",
  secondaryText: "#666666",
  outline: "#8793a1",
  divider: "#e3e8ee",
  toast: "#1f2d3d",
  shadow: "rgba(16, 42, 67, 0.1)",
  tones: {
    blue: { text: "#005aa6", tint: "#e3f2fd" },
    amber: { text: "#8a5200", tint: "#fff3dc" },
    purple: { text: "#6a35b0", tint: "#f1e9fb" },
    green: { text: "#1b6e34", tint: "#e4f5e9" },
    red: { text: "#b3261e", tint: "#fdeaea" },
    grey: { text: "#555f6b", tint: "#eceff3" },
  },
};

const DARK_PALETTE = {
  header: "#12304d",
  primary: "#7dbcf5",
  onPrimary: "#06223b",
  page: "#0f151c",
  card: "#1a232e",
  text: "#e8edf2",
  secondaryText: "#a5b1be",
  outline: "#66778a",
  divider: "#2c3947",
  toast: "#35465a",
  shadow: "rgba(0, 0, 0, 0.4)",
  tones: {
    blue: { text: "#9ccdf8", tint: "#14314b" },
    amber: { text: "#f5c26b", tint: "#3a2c10" },
    purple: { text: "#cdb0f5", tint: "#2f2247" },
    green: { text: "#86d9a0", tint: "#15331f" },
    red: { text: "#f7a8a3", tint: "#451c1a" },
    grey: { text: "#b6c0cb", tint: "#29333f" },
  },
};

const createTheme = (baseTheme, palette) => {
  const { tones, card } = palette;
  return {
    ...baseTheme,
    roundness: RADIUS.control,
    tones,
    shadows: {
      card: `0 1px 4px ${palette.shadow}`,
      floating: `0 4px 16px ${palette.shadow}, 0 1px 4px ${palette.shadow}`,
    },
    colors: {
      ...baseTheme.colors,
      header: palette.header,
      onHeader: "#ffffff",
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: tones.blue.tint,
      onPrimaryContainer: tones.blue.text,
      background: palette.page,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: tones.grey.tint,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.outline,
      outlineVariant: palette.divider,
      inverseSurface: palette.toast,
      inverseOnSurface: "#ffffff",
      error: tones.red.text,
      backdrop: "rgba(6, 14, 22, 0.6)",
      // Paper tints raised surfaces purple by default.
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
};

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);
