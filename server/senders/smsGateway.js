import http from "node:http";
import https from "node:https";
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

/** Unlike fetch, node:http sends a URL's credentials as Basic authentication, and follows no redirect. */
const requestStatusCode = (url) =>
  new Promise((resolve, reject) => {
    const client = url.protocol === "https:" ? https : http;
    client
      .get(url, { signal: AbortSignal.timeout(SEND_TIMEOUT_MS) })
      .on("response", (response) => resolve(response.resume().statusCode))
      .on("error", reject);
  });

/**
 * Sends each SMS as a GET request to `urlTemplate`, with {to}, {text} and {coding} filled in.
 *
 * @returns {import("../notifications/channels.js").SmsSender}
 */
export const createSmsGateway = (urlTemplate) => ({
  async send(sms) {
    const statusCode = await requestStatusCode(
      new URL(fillTemplate(urlTemplate, sms)),
    );
    if (statusCode >= 300) {
      throw Object.assign(
        new Error(`The SMS gateway returned status ${statusCode}`),
        { code: `HTTP_${statusCode}` },
      );
    }
  },
});
