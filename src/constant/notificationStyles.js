const NOTIFICATION_STYLES = {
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
const DEFAULT_STYLE = { icon: "notifications-outline", tone: "blue" };

export function getNotificationStyle(kind) {
  return NOTIFICATION_STYLES[kind] ?? DEFAULT_STYLE;
}
