/**
 * A mailer, an SMS sender and a NotificationSender that only record their calls in `sent`.
 * `onSend(channel, message)` is called for each mail, SMS and push.
 */
export const createRecordingSenders = (onSend) => {
  const sent = { mails: [], smsMessages: [], pushes: [], deviceTokens: [] };
  const recordMessage = async (channel, messages, message) => {
    messages.push(message);
    onSend?.(channel, message);
  };
  return {
    sent,
    mailer: { send: (mail) => recordMessage("email", sent.mails, mail) },
    smsSender: { send: (sms) => recordMessage("sms", sent.smsMessages, sms) },
    notificationSender: {
      register: async (token, owner) =>
        sent.deviceTokens.push({ token, ...owner }),
      send: (userId, title, body, orderId) =>
        recordMessage("push", sent.pushes, { userId, title, body, orderId }),
    },
  };
};

export const findSignInCode = (text) => text.match(/\b\d{6}\b/)?.[0];

/** Returns the code in the latest mail or SMS to a normalised `login`. */
export const readSignInCode = ({ sent }, login) =>
  findSignInCode(
    [...sent.mails, ...sent.smsMessages].findLast(({ to }) => to === login)
      .text,
  );
