import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const PROJECT_ROOT = path.resolve(import.meta.dirname, "../..");
const PORTAL_DIRECTORY = path.join(PROJECT_ROOT, "server", "portal");
const PRODUCT_DIRECTORIES = ["src", "rules", "server"];
const PLURAL_SUFFIX = /_(zero|one|other)$/;
const STRING_LITERAL = /["'`]([\w.:-]+)["'`]/g;
const TEMPLATE_LITERAL = /`((?:[\w.:-]|\$\{[^}]*\})+)`/g;
const TRANSLATION_CALL = /\bt\(\s*"([^"]+)"/g;
const NAMESPACE_HOOK = /useTranslation\("(\w+)"/;

const flattenTexts = (value, keyPath) => {
  if (typeof value === "string") return [[keyPath.join("."), value]];
  return Object.entries(value).flatMap(([key, child]) =>
    flattenTexts(child, [...keyPath, key]),
  );
};

const listFirstGroups = (source, pattern) =>
  Array.from(source.matchAll(pattern), (match) => match[1]);

/** Returns every text of `language` in the app, the rules and the server, by "namespace:key". */
export const loadTexts = (language) => {
  const entries = PRODUCT_DIRECTORIES.flatMap((productDirectory) => {
    const localeDirectory = path.join(
      PROJECT_ROOT,
      productDirectory,
      "locales",
      language,
    );
    return readdirSync(localeDirectory).flatMap((fileName) => {
      const texts = JSON.parse(
        readFileSync(path.join(localeDirectory, fileName), "utf8"),
      );
      return flattenTexts(texts, []).map(([key, text]) => [
        `${path.basename(fileName, ".json")}:${key}`,
        text,
      ]);
    });
  });
  return new Map(entries);
};

/** The hospital portal is in English only. */
export const listPortalKeys = () => {
  const texts = JSON.parse(
    readFileSync(path.join(PORTAL_DIRECTORY, "locales", "en.json"), "utf8"),
  );
  return flattenTexts(texts, []).map(([key]) => `portal:${key}`);
};

export const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX, "");

const readSource = (filePath) => {
  const code = readFileSync(filePath, "utf8");
  const defaultNamespace = filePath.startsWith(PORTAL_DIRECTORY)
    ? "portal"
    : "common";
  const namespace = NAMESPACE_HOOK.exec(code)?.[1] ?? defaultNamespace;
  return {
    code,
    addNamespace: (key) => (key.includes(":") ? key : `${namespace}:${key}`),
  };
};

const readSources = () =>
  PRODUCT_DIRECTORIES.flatMap((productDirectory) => {
    const directory = path.join(PROJECT_ROOT, productDirectory);
    return readdirSync(directory, { recursive: true })
      .filter(
        (filePath) =>
          /\.(js|eta)$/.test(filePath) && !filePath.includes("node_modules"),
      )
      .map((filePath) => readSource(path.join(directory, filePath)));
  });

/** Returns the keys that the source passes to `t` as string literals. */
export const listRequestedKeys = () =>
  readSources().flatMap(({ code, addNamespace }) =>
    listFirstGroups(code, TRANSLATION_CALL).map(addNamespace),
  );

const createKeyPattern = (template) => {
  const fixedParts = template
    .split(/\$\{[^}]*\}/)
    .map((part) => part.replaceAll(".", "\\."));
  return new RegExp(`^${fixedParts.join("\\w+")}$`);
};

/**
 * Returns a predicate for whether the source refers to a key: by a string literal, or by a template
 * with a fixed segment, such as `status.${status}`. Schemas and refusals name `validation` and
 * `errors` keys without their namespace.
 */
export const createKeyUsageCheck = () => {
  const literals = new Set();
  const patterns = [];
  for (const { code, addNamespace } of readSources()) {
    for (const literal of listFirstGroups(code, STRING_LITERAL)) {
      literals
        .add(addNamespace(literal))
        .add(`validation:${literal}`)
        .add(`errors:${literal}`);
    }
    for (const template of listFirstGroups(code, TEMPLATE_LITERAL)) {
      const emptiedTemplate = template.replace(/\$\{[^}]*\}/g, "${}");
      if (/\w\.|\.\w/.test(emptiedTemplate))
        patterns.push(createKeyPattern(addNamespace(emptiedTemplate)));
    }
  }
  return (key) =>
    literals.has(key) || patterns.some((pattern) => pattern.test(key));
};
