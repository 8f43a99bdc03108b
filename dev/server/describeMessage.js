import { findSignInCode } from "./recordingSenders.js";

/** Converts a recorded mail, SMS or push to `{channel, to, text, code}`, for the panel and the terminal. */
export const describeMessage = ({ accounts }, channel, message) => {
  if (channel === "push") {
    const { email, phone } = accounts.getAccount(message.userId);
    return { channel, to: email ?? phone, text: message.body };
  }
  const { to, text } = message;
  return { channel, to, text, code: findSignInCode(text) };
};
