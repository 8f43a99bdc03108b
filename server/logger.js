import pino from "pino";

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Libraries attach inputs, such as a request body, to their errors, so only these properties are logged. */
const serializeError = (error) => ({
  type: error?.name,
  code: error?.code,
  stack: error?.stack,
});

/** Writes JSON lines to `stream`. A full disk or a stalled reader costs log lines, never requests. */
export const createLogger = (stream) => {
  stream.on("error", () => {});
  const destination = {
    write(line) {
      if (stream.writableLength < MAX_BUFFERED_BYTES) stream.write(line);
    },
  };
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
