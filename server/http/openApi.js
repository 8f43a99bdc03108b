import { createRequire } from "node:module";
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
} from "@asteasolutions/zod-to-openapi";
import { z } from "zod";

const { version } = createRequire(import.meta.url)("../package.json");

const PATH_PARAMETER = /:(\w+)/g;

const ACCESS_DESCRIPTIONS = {
  public: "Needs no token.",
  signedIn: "For any signed-in user.",
  registered: "For centers and riders.",
  center: "For centers.",
  rider: "For riders.",
};

const errorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
      details: z.record(z.string(), z.unknown()).optional(),
    }),
  })
  .meta({ id: "Error" });

const toJsonContent = (schema) => ({ "application/json": { schema } });

const createParamsSchema = (routePath) =>
  z.object(
    Object.fromEntries(
      Array.from(routePath.matchAll(PATH_PARAMETER), ([, name]) => [
        name,
        z.string(),
      ]),
    ),
  );

const describeRoute = ({ method, path, summary, access, body, query }) => ({
  method,
  path: `/api${path.replace(PATH_PARAMETER, "{$1}")}`,
  summary,
  description: ACCESS_DESCRIPTIONS[access],
  security: access === "public" ? [] : [{ bearerToken: [] }],
  request: {
    params: createParamsSchema(path),
    query,
    body: body && {
      required: !body.safeParse({}).success,
      content: toJsonContent(body),
    },
  },
  responses: {
    "2XX": { description: "200 with the result, or 204 when there is none" },
    default: {
      description: "A refusal or a server fault",
      content: toJsonContent(errorSchema),
    },
  },
});

const generateDocument = (routes) => {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "bearerToken", {
    type: "http",
    scheme: "bearer",
  });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "LabPalam API", version },
  });
};

/** The route that serves the OpenAPI document of `routes`, generated from their request schemas. */
export const createOpenApiRoute = (routes) => {
  let document;
  return {
    method: "get",
    path: "/openapi.json",
    summary: "Get the OpenAPI document",
    access: "public",
    handle: () => (document ??= generateDocument(routes)),
  };
};
