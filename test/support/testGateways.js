import { once } from "node:events";
import http from "node:http";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback that records `{to, source}` in `mails`. `beforeReply` can delay its answer. */
export const startSmtpServer = async (
  testContext,
  { beforeReply, ...options } = {},
) => {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, session, reply) {
      mails.push({
        to: session.envelope.rcptTo[0].address,
        source: await text(stream),
      });
      await beforeReply?.();
      reply();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  // A server process that is killed resets its connections.
  smtpServer.on("error", () => {});
  testContext.after(() => smtpServer.close());

  const readSignInCode = (login) =>
    mails
      .findLast(({ to }) => to === login)
      .source.match(/^Subject:.*(\d{6})/m)[1];

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    mails,
    readSignInCode,
  };
};

/** An HTTP SMS gateway on loopback that records each request in `queries` and `authorizationHeaders`. */
export const startSmsGateway = async (
  testContext,
  { status = 202, headers } = {},
) => {
  const queries = [];
  const authorizationHeaders = [];
  const httpServer = http.createServer((request, response) => {
    queries.push(
      Object.fromEntries(new URL(request.url, "http://127.0.0.1").searchParams),
    );
    authorizationHeaders.push(request.headers.authorization);
    response.writeHead(status, headers).end();
  });
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  testContext.after(() => httpServer.close());
  return {
    urlTemplate: `http://127.0.0.1:${httpServer.address().port}/send?to={to}&text={text}&coding={coding}`,
    queries,
    authorizationHeaders,
  };
};
