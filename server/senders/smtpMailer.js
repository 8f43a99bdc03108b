import { createTransport } from "nodemailer";
import { SEND_TIMEOUT_MS } from "../notifications/channels.js";

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

/** A loopback relay needs no TLS. If it offers TLS, its certificate is usually self-signed. */
export const getTlsOptions = (smtpUrl) =>
  LOOPBACK_HOSTNAME.test(new URL(smtpUrl).hostname)
    ? { tls: { rejectUnauthorized: false } }
    : { requireTLS: true, tls: { rejectUnauthorized: true } };

/** @returns {import("../notifications/channels.js").Mailer} */
export const createSmtpMailer = ({ smtpUrl, from }) => {
  const transport = createTransport({
    url: smtpUrl,
    ...getTlsOptions(smtpUrl),
    connectionTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  return { send: (mail) => transport.sendMail({ ...mail, from }) };
};
