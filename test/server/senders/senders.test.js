import assert from "node:assert/strict";
import { test } from "node:test";
import { createTransport } from "nodemailer";
import { loadNotificationSender } from "../../../server/senders/notificationSender.js";
import { createSmsGateway } from "../../../server/senders/smsGateway.js";
import {
  createSmtpMailer,
  getTlsOptions,
} from "../../../server/senders/smtpMailer.js";
import { createSandbox } from "../../support/serverProcess.js";
import {
  startSmsGateway,
  startSmtpServer,
} from "../../support/testGateways.js";

const MAIL = {
  from: "no-reply@example.com",
  to: "desk@example.com",
  subject: "123456",
  text: "123456",
};
const WITH_SELF_SIGNED_TLS = { disabledCommands: [] };
const SMS = { to: "+94771234567", text: "Order #1001 & {to} = 100%" };

/** Applies the options for a remote host to a loopback server, so that no other host is contacted. */
const sendAsToRemoteHost = (url) =>
  createTransport({
    url,
    ...getTlsOptions("smtp://mail.example.com"),
  }).sendMail(MAIL);

test("only a loopback SMTP host is exempt from TLS", () => {
  const hosts = [
    "localhost",
    "127.0.0.1",
    "[::1]",
    "127.0.0.1.example.com",
    "localhost.example.com",
    "192.0.2.1",
  ];
  assert.deepEqual(
    hosts.filter((host) => !getTlsOptions(`smtp://${host}:25`).requireTLS),
    ["localhost", "127.0.0.1", "[::1]"],
  );
});

test("a remote host without STARTTLS gets no mail, whatever SMTP_URL's query says", async (t) => {
  const { url } = await startSmtpServer(t);
  await assert.rejects(
    sendAsToRemoteHost(`${url}?requireTLS=false&ignoreTLS=true`),
    { code: "ETLS" },
  );
});

test("a remote host with an invalid certificate gets no mail", async (t) => {
  const { url } = await startSmtpServer(t, WITH_SELF_SIGNED_TLS);
  await assert.rejects(
    sendAsToRemoteHost(`${url}?tls.rejectUnauthorized=false`),
    /certificate/,
  );
});

test("a loopback relay with a self-signed certificate gets mail", async (t) => {
  const { url, mails } = await startSmtpServer(t, WITH_SELF_SIGNED_TLS);
  await createSmtpMailer({ smtpUrl: url, from: MAIL.from }).send(MAIL);
  assert.equal(mails[0].to, MAIL.to);
});

test("a loopback relay that requires STARTTLS before AUTH gets mail", async (t) => {
  const { url, mails } = await startSmtpServer(t, {
    ...WITH_SELF_SIGNED_TLS,
    authOptional: false,
    onAuth: ({ username }, _session, reply) => reply(null, { user: username }),
  });
  await createSmtpMailer({
    smtpUrl: url.replace("//", "//labpalam:password@"),
    from: MAIL.from,
  }).send(MAIL);
  assert.equal(mails[0].to, MAIL.to);
});

test("a loopback smtps:// relay with a self-signed certificate gets mail", async (t) => {
  const { url, mails } = await startSmtpServer(t, { secure: true });
  await createSmtpMailer({
    smtpUrl: url.replace("smtp:", "smtps:"),
    from: MAIL.from,
  }).send(MAIL);
  assert.equal(mails[0].to, MAIL.to);
});

test("the mailer signs in with the decoded password of SMTP_URL", async (t) => {
  const passwords = [];
  const { url } = await startSmtpServer(t, {
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, reply) {
      passwords.push(password);
      reply(null, { user: username });
    },
  });
  await createSmtpMailer({
    smtpUrl: url.replace("//", "//labpalam:p%40ss@"),
    from: MAIL.from,
  }).send(MAIL);
  assert.deepEqual(passwords, ["p@ss"]);
});

test("an SMS reaches the gateway with its number and text intact", async (t) => {
  const { urlTemplate, queries } = await startSmsGateway(t);
  await createSmsGateway(urlTemplate).send(SMS);
  assert.deepEqual(queries, [{ ...SMS, coding: "0" }]);
});

test("Sinhala text asks the gateway for UCS-2", async (t) => {
  const { urlTemplate, queries } = await startSmsGateway(t);
  await createSmsGateway(urlTemplate).send({ ...SMS, text: "කේතය" });
  assert.deepEqual(queries, [{ ...SMS, text: "කේතය", coding: "2" }]);
});

test("the credentials in SMS_GATEWAY_URL are sent as Basic authentication", async (t) => {
  const { urlTemplate, authorizationHeaders } = await startSmsGateway(t);
  await createSmsGateway(urlTemplate.replace("//", "//labpalam:p%40ss@")).send(
    SMS,
  );
  assert.deepEqual(authorizationHeaders, [`Basic ${btoa("labpalam:p@ss")}`]);
});

for (const status of [302, 403, 503]) {
  test(`a gateway's status ${status} is a failure`, async (t) => {
    const { urlTemplate } = await startSmsGateway(t, {
      status,
      headers: { Location: "/login" },
    });
    await assert.rejects(createSmsGateway(urlTemplate).send(SMS), {
      code: `HTTP_${status}`,
    });
  });
}

test("NOTIFICATION_SENDER can be a CommonJS module", async (t) => {
  const modulePath = createSandbox(t).writeFile(
    "sender.cjs",
    "module.exports = { register() {}, send: (userId) => userId };",
  );
  assert.equal(
    (await loadNotificationSender(modulePath)).send("user-1"),
    "user-1",
  );
});

test("a NOTIFICATION_SENDER without send is refused", async (t) => {
  const modulePath = createSandbox(t).writeFile(
    "sender.mjs",
    "export const register = () => {};",
  );
  await assert.rejects(
    loadNotificationSender(modulePath),
    /NOTIFICATION_SENDER .* does not export send/,
  );
});

test("a missing NOTIFICATION_SENDER file is refused", () =>
  assert.rejects(
    loadNotificationSender("missing.mjs"),
    /NOTIFICATION_SENDER cannot be loaded/,
  ));
