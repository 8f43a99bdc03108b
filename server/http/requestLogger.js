/** Middleware for a route so frequent that only its failures are worth a log line. */
export const logFailuresOnly = (_request, response, next) => {
  response.locals.logsFailuresOnly = true;
  next();
};

/**
 * Logs one line for each reply. The line holds the route's pattern, and never the URL, headers or
 * body, which can hold tokens, codes, contacts, positions and search text.
 */
export const createRequestLogger = (logger) => (request, response, next) => {
  const startedAt = performance.now();
  // Express resets baseUrl when an error leaves a router.
  const mountPath = request.baseUrl;
  response.on("finish", () => {
    if (response.locals.logsFailuresOnly && response.statusCode < 400) return;
    logger.info(
      {
        method: request.method,
        route: (request.baseUrl || mountPath) + (request.route?.path ?? "/*"),
        status: response.statusCode,
        errorCode: response.locals.errorCode,
        durationMs: Math.round(performance.now() - startedAt),
        userId: request.user?.id,
      },
      "Request",
    );
  });
  next();
};
