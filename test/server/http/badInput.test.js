import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import fc from "fast-check";
import { assertRefusal } from "../../support/assertRefusal.js";
import { checkProperty } from "../../support/checkProperty.js";
import {
  getRouteKey,
  sendRouteRequest,
  startRouteScenario,
} from "../../support/routeRequests.js";
import { startTestServer } from "../../support/testServer.js";
import { openSocket } from "../../support/testSocket.js";

const RUNS_PER_FIELD = 5;

// Each is tried in every field, before the generated values.
const EDGE_VALUES = [
  ...[undefined, null, true, [], [null], {}, { toString: null }],
  ...[0, -1, 1.5, 90, -180, 2 ** 53 - 1, 1e308],
  ...[
    "",
    " ",
    "\0",
    "\ud800",
    "%",
    "__proto__",
    "' OR 1=1 --",
    "{{x}} $t(x)",
    "😀".repeat(40),
    "x".repeat(2000),
  ],
  ...[
    "0000-01-01",
    "9999-12-31",
    "2027-02-30",
    "0000-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59.999-23:59",
  ],
];

/** Returns the path of `value` and of each value nested in it. */
const listPaths = (value, path) => [
  path,
  ...(typeof value === "object"
    ? Object.entries(value).flatMap(([key, child]) =>
        listPaths(child, [...path, key]),
      )
    : []),
];

const listFieldPaths = (route, validRequest) => [
  ...(route.path.includes(":id") ? [["id"]] : []),
  ...Object.keys(route.query?.shape ?? {}).map((name) => ["query", name]),
  ...(route.body ? listPaths(validRequest.body, ["body"]) : []),
];

const toUrlText = (value) =>
  typeof value === "string" ? value : String(JSON.stringify(value));

const replaceField = (validRequest, fieldPath, value) => {
  const request = structuredClone(validRequest);
  const parent = fieldPath
    .slice(0, -1)
    .reduce((object, key) => object[key], request);
  parent[fieldPath.at(-1)] = fieldPath[0] === "body" ? value : toUrlText(value);
  return request;
};

test("no value in any field of any route gives a 500", async (t) => {
  const { routes } = await startTestServer(t);
  const routesWithInput = routes.filter(
    ({ path, query, body }) => path.includes(":") || query || body,
  );
  for (const route of routesWithInput) {
    await t.test(getRouteKey(route), async (routeContext) => {
      const { center, rider, createValidRequest } =
        await startRouteScenario(routeContext);
      const client = route.access === "rider" ? rider : center;
      // A route that lacks a valid request would be tried only as far as its schema.
      route.body?.parse(createValidRequest(route).body);

      for (const fieldPath of listFieldPaths(
        route,
        createValidRequest(route),
      )) {
        const property = fc.asyncProperty(
          fc.jsonValue({ stringUnit: "binary" }),
          async (value) => {
            const request = replaceField(
              createValidRequest(route),
              fieldPath,
              value,
            );
            const { status, body } = await sendRouteRequest(client, request);
            assert.ok(
              status < 500,
              `${fieldPath.join(".")} gave status ${status}`,
            );
            if (status >= 400) assert.match(body.error.message, / /);
          },
        );
        await checkProperty(property, {
          examples: EDGE_VALUES.map((value) => [value]),
          numRuns: EDGE_VALUES.length + RUNS_PER_FIELD,
        });
      }
    });
  }
});

for (const [description, body, headers] of [
  ["truncated JSON", '{"login":'],
  [
    "an unknown charset",
    "{}",
    { "Content-Type": "application/json; charset=ebcdic" },
  ],
  ["a false gzip header", "{}", { "Content-Encoding": "gzip" }],
]) {
  test(`a body with ${description} is a malformed request`, async (t) => {
    const server = await startTestServer(t);
    const response = await fetch(`${server.url}/api/sign-in`, {
      method: "POST",
      headers: { "Content-Type": "application/json", ...headers },
      body,
    });
    assertRefusal(
      { status: response.status, body: await response.json() },
      422,
      "malformed_request",
    );
  });
}

test("any invalid socket message closes that socket as a policy violation", async (t) => {
  const server = await startTestServer(t);
  const messages = fc.oneof(
    fc.string(),
    fc.json({ maxDepth: 1 }),
    fc.uint8Array(),
  );
  await checkProperty(
    fc.asyncProperty(messages, async (message) => {
      const socket = await openSocket(server);
      socket.send(message);
      const [closeCode] = await once(socket, "close");
      assert.equal(closeCode, 1008);
    }),
    {
      numRuns: 40,
      examples: [['{"type":"ping"}'], ['{"type":"auth","token":{}}']],
    },
  );
});
