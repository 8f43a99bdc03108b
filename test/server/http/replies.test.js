import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS, PING_INTERVAL_MS, SECOND_MS } from "@labpalam/rules";
import { createApiClient } from "../../../dev/server/apiClient.js";
import { getRouteKey } from "../../support/routeRequests.js";
import { startScenario, startTestServer } from "../../support/testServer.js";

const getPingHeaders = async (t) => {
  const { server, rider } = await startScenario(t, { middleware: [] });
  const ping = { sentAt: server.clock.getIsoTime(), fixes: [] };
  return (
    await rider.request("POST", "/rider/pings", ping, {
      Connection: "keep-alive",
    })
  ).headers;
};

const fetchOpenApiDocument = async (t) => {
  const server = await startTestServer(t);
  const { body, headers } = await createApiClient(server.url).request(
    "GET",
    "/openapi.json",
    undefined,
    { "Accept-Encoding": "gzip" },
  );
  return { routes: server.routes, paths: body.paths, headers };
};

test("a ping's reply has only the necessary headers", async (t) => {
  assert.deepEqual(
    [...(await getPingHeaders(t)).keys()],
    [
      "cache-control",
      "connection",
      "content-length",
      "content-type",
      "date",
      "keep-alive",
      "x-content-type-options",
    ],
  );
});

test("API replies must not be cached", async (t) => {
  assert.equal((await getPingHeaders(t)).get("Cache-Control"), "no-store");
});

test("a connection stays open from one ping to the next", async (t) => {
  const [timeoutSeconds] = (await getPingHeaders(t))
    .get("Keep-Alive")
    .match(/\d+/);
  assert.ok(timeoutSeconds * SECOND_MS > 2 * PING_INTERVAL_MS);
});

test("a large reply is compressed", async (t) => {
  const { headers } = await fetchOpenApiDocument(t);
  assert.equal(headers.get("Content-Encoding"), "gzip");
});

test("the OpenAPI document describes every other route", async (t) => {
  const { routes, paths } = await fetchOpenApiDocument(t);
  const documentedKeys = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) =>
      getRouteKey({
        method,
        path: path.replace("/api", "").replace("{id}", ":id"),
      }),
    ),
  );
  assert.deepEqual(
    [...documentedKeys, "GET /openapi.json"].sort(),
    routes.map(getRouteKey).sort(),
  );
});

test("the OpenAPI document holds the limits that validate requests", async (t) => {
  const { paths } = await fetchOpenApiDocument(t);
  const { lines } =
    paths["/api/orders"].post.requestBody.content["application/json"].schema
      .properties;
  const { quantity, handling } = lines.items.properties;
  assert.deepEqual(
    [lines.maxItems, quantity.maximum, handling.maxLength],
    [LIMITS.maxLines, LIMITS.maxQuantity, LIMITS.maxNoteLength],
  );
});

test("the OpenAPI document says which routes need a token", async (t) => {
  const { paths } = await fetchOpenApiDocument(t);
  assert.deepEqual(paths["/api/sign-in"].post.security, []);
  assert.deepEqual(paths["/api/me"].get.security, [{ bearerToken: [] }]);
});
