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

/** Each scan step takes the tone of the status that awaits it. */
export const STEP_APPEARANCE = {
  pickup: { tone: "blue", icon: "cube-outline" },
  delivery: { tone: "purple", icon: "business-outline" },
};

const NOTIFICATION_APPEARANCE = {
  assigned: { icon: "bicycle-outline", tone: "blue" },
  picked_up: { icon: "cube-outline", tone: "purple" },
  delivered: { icon: "checkmark-circle-outline", tone: "green" },
  received: { icon: "flask-outline", tone: "green" },
  failed: { icon: "alert-circle-outline", tone: "red" },
  no_rider: { icon: "time-outline", tone: "amber" },
  unaccounted: { icon: "warning-outline", tone: "red" },
  sample_rejected: { icon: "flask-outline", tone: "red" },
  rider_silent: { icon: "cloud-offline-outline", tone: "amber" },
  job_cancelled: { icon: "close-circle-outline", tone: "grey" },
  job_failed: { icon: "alert-circle-outline", tone: "red" },
};

// A newer server can send a kind that this release does not know.
const DEFAULT_NOTIFICATION_APPEARANCE = {
  icon: "notifications-outline",
  tone: "blue",
};

export const getNotificationAppearance = (kind) =>
  NOTIFICATION_APPEARANCE[kind] ?? DEFAULT_NOTIFICATION_APPEARANCE;

export const VERIFICATION_APPEARANCE = {
  pending: { tone: "amber", icon: "hourglass-outline" },
  verified: { tone: "green", icon: "shield-checkmark-outline" },
  refused: { tone: "red", icon: "close-circle-outline" },
  suspended: { tone: "red", icon: "pause-circle-outline" },
};
