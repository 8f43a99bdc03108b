import pino from "pino";

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Libraries attach inputs, such as a request body, to their errors, so only these properties are logged. */
const serializeError = (error) => ({
  type: error?.name,
  code: error?.code,
  stack: error?.stack,
});

/** Writes JSON lines to `fileDescriptor`. */
export const createLogger = (fileDescriptor) => {
  const destination = pino.destination({
    dest: fileDescriptor,
    maxLength: MAX_BUFFERED_BYTES,
  });
  // Without a listener, a log write to a full disk would end the process.
  destination.on("error", () => {});
  return pino(
    {
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: serializeError },
    },
    destination,
  );
};
