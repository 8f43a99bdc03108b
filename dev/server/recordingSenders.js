/** A mailer, an SMS sender and a NotificationSender that only record their calls in `sent`. */
export const createRecordingSenders = () => {
  const sent = { mails: [], smsMessages: [], pushes: [], deviceTokens: [] };
  return {
    sent,
    mailer: { send: async (mail) => sent.mails.push(mail) },
    smsSender: { send: async (sms) => sent.smsMessages.push(sms) },
    notificationSender: {
      register: async (token, owner) =>
        sent.deviceTokens.push({ token, ...owner }),
      send: async (userId, title, body, orderId) =>
        sent.pushes.push({ userId, title, body, orderId }),
    },
  };
};
