export const STATUS_APPEARANCE = {
  requested: { tone: "amber", icon: "time-outline" },
  assigned: { tone: "blue", icon: "person-outline" },
  picked_up: { tone: "purple", icon: "cube-outline" },
  delivered: { tone: "green", icon: "checkmark-circle-outline" },
  cancelled: { tone: "grey", icon: "close-circle-outline" },
  failed: { tone: "red", icon: "alert-circle-outline" },
};

export const PRIORITY_APPEARANCE = {
  priority: { tone: "amber", icon: "arrow-up-outline" },
  urgent: { tone: "red", icon: "flash-outline" },
};

export const TEMPERATURE_APPEARANCE = {
  tone: "blue",
  icon: "thermometer-outline",
};

export const SAMPLE_TYPE_ICONS = {
  blood: "water-outline",
  urine: "beaker-outline",
  tissue: "layers-outline",
  swab: "eyedrop-outline",
  stool: "file-tray-outline",
  other: "flask-outline",
};
