import { once } from "node:events";
import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import express from "express";

export const WEB_EXPORT_DIRECTORY = fileURLToPath(
  new URL("../../../dev/dist", import.meta.url),
);

/** Returns `{url, close}` for the Metro at APP_URL or, with APP_URL unset, for the export. */
export const serveWebApp = async () => {
  if (process.env.APP_URL) return { url: process.env.APP_URL, close() {} };
  if (!existsSync(WEB_EXPORT_DIRECTORY)) {
    throw new Error(
      "No web export: run `node test/support/exportWebApp.js`, or set APP_URL",
    );
  }
  const server = express()
    .use(express.static(WEB_EXPORT_DIRECTORY))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close(),
  };
};
