// An allow-list: a field that a later Sentry release adds stays on the phone until it is named here.
const EVENT_FIELDS = [
  "event_id",
  "timestamp",
  "platform",
  "level",
  "release",
  "dist",
  "environment",
  "sdk",
  "debug_meta",
];
const FRAME_FIELDS = [
  "filename",
  "function",
  "module",
  "lineno",
  "colno",
  "in_app",
  "platform",
];

const pickFields = (source, names) =>
  Object.fromEntries(
    Object.entries(source ?? {}).filter(([name]) => names.includes(name)),
  );

// An exception's message is dropped, since it can quote any value that the app held.
const scrubException = ({ type, mechanism, stacktrace }) => ({
  type,
  mechanism: mechanism && pickFields(mechanism, ["type", "handled"]),
  stacktrace: stacktrace && {
    frames: stacktrace.frames?.map((frame) => pickFields(frame, FRAME_FIELDS)),
  },
});

/** Reduces a Sentry event to where the code failed, in which release, on which kind of phone. */
export const scrubCrashEvent = (event) => ({
  ...pickFields(event, EVENT_FIELDS),
  exception: { values: event.exception?.values?.map(scrubException) ?? [] },
  contexts: {
    os: pickFields(event.contexts?.os, ["name", "version"]),
    device: pickFields(event.contexts?.device, [
      "manufacturer",
      "model",
      "memory_size",
    ]),
  },
});
