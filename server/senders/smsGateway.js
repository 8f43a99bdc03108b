import { SEND_TIMEOUT_MS } from "../notifications/channels.js";

// SMS data codings, as Kannel numbers them. Sinhala and Tamil need UCS-2, which holds fewer characters.
const GSM_CODING = "0";
const UCS2_CODING = "2";

const fillTemplate = (urlTemplate, { to, text }) => {
  const values = {
    to,
    text,
    coding: /^\p{ASCII}*$/u.test(text) ? GSM_CODING : UCS2_CODING,
  };
  return urlTemplate.replace(/\{(to|text|coding)\}/g, (_placeholder, name) =>
    encodeURIComponent(values[name]),
  );
};

/**
 * Sends each SMS as a GET request to `urlTemplate`, with {to}, {text} and {coding} filled in.
 *
 * @returns {import("../notifications/channels.js").SmsSender}
 */
export const createSmsGateway = (urlTemplate) => ({
  async send(sms) {
    const response = await fetch(fillTemplate(urlTemplate, sms), {
      // A redirect to a login page would otherwise count as a sent message.
      redirect: "manual",
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
    }).catch((error) => {
      // fetch wraps the error that has the useful code, such as ECONNREFUSED.
      throw error.cause ?? error;
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(
        new Error(`The SMS gateway returned status ${response.status}`),
        {
          code: `HTTP_${response.status}`,
        },
      );
    }
  },
});
