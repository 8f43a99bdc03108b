import { pathToFileURL } from "node:url";

const REQUIRED_FUNCTIONS = ["register", "send"];

/**
 * Imports the operator's module. Its functions are named exports or members of its default export.
 *
 * @returns {Promise<import("../notifications/channels.js").NotificationSender>}
 */
export const loadNotificationSender = async (modulePath) => {
  const senderModule = await import(pathToFileURL(modulePath)).catch(
    (error) => {
      throw new Error(
        `NOTIFICATION_SENDER cannot be loaded: ${error.message}`,
        { cause: error },
      );
    },
  );
  const sender = senderModule.default ?? senderModule;
  const missingNames = REQUIRED_FUNCTIONS.filter(
    (name) => typeof sender[name] !== "function",
  );
  if (missingNames.length > 0)
    throw new Error(
      `NOTIFICATION_SENDER ${modulePath} does not export ${missingNames.join(" or ")}.`,
    );
  return sender;
};
