import { isEmailLogin, SECOND_MS } from "@labpalam/rules";
import { runWithTimeout } from "../clock.js";

/**
 * @typedef {object} Mailer
 * @property {(mail: {to: string, subject: string, text: string}) => Promise<void>} send
 *
 * @typedef {object} SmsSender
 * @property {(sms: {to: string, text: string}) => Promise<void>} send `to` is in E.164 form.
 *
 * @typedef {object} NotificationSender
 * @property {(token: string, owner: {userId: string, platform: string}) => Promise<void>} register
 * @property {(token: string) => Promise<void>} [unregister] Called when the token's session ends.
 * @property {(userId: string, title: string, body: string, orderId: string) => Promise<void>} send
 */

// Below the app's 15 s request timeout, so that a user is told when a code could not be sent.
export const SEND_TIMEOUT_MS = 10 * SECOND_MS;

export const CHANNELS = ["push", "email", "sms"];

export const getLoginChannel = (login) =>
  isEmailLogin(login) ? "email" : "sms";

/** Wraps the external senders. Calls resolve to whether they succeeded in time, and never reject. */
export const createChannels = ({
  clock,
  logger,
  mailer,
  smsSender,
  notificationSender,
}) => {
  const senders = { push: notificationSender, email: mailer, sms: smsSender };
  const sendFunctions = {
    push: ({ userId, title, body, orderId }) =>
      notificationSender.send(userId, title, body, orderId),
    email: ({ login, title, body }) =>
      mailer.send({ to: login, subject: title, text: body }),
    sms: ({ login, body }) =>
      smsSender.send({ to: login, text: `LabPalam: ${body}` }),
  };

  const callSender = async (channel, operation) => {
    try {
      await runWithTimeout(clock, SEND_TIMEOUT_MS, operation);
      return true;
    } catch (error) {
      // A sender's error message can quote the recipient or the text, so only its type is logged.
      logger.warn(
        { channel, errorName: error?.name, errorCode: error?.code },
        "Sender call failed",
      );
      return false;
    }
  };

  return {
    isAvailable: (channel) => Boolean(senders[channel]),
    send: (channel, message) =>
      callSender(channel, () => sendFunctions[channel](message)),
    registerDevice: (token, owner) =>
      callSender("push", () => notificationSender?.register(token, owner)),
    unregisterDevice: (token) =>
      callSender("push", () => notificationSender?.unregister?.(token)),
  };
};
