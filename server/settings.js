import { existsSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

const ENVIRONMENT_FILE = ".env";
const MIN_SECRET_LENGTH = 32;
const SENDER_ADDRESS =
  /^([^\s@<>]+@[^\s@<>]+|[^<>\r\n]*<[^\s@<>]+@[^\s@<>]+>)$/;

const subnetSchema = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const isSubnetList = (text) =>
  text
    .split(",")
    .every((subnet) => subnetSchema.safeParse(subnet.trim()).success);

const isWholeNumber = (text) => /^\d+$/.test(text);

const isUrl = (text, protocols) => {
  const url = URL.parse(text);
  return Boolean(url?.hostname) && protocols.includes(url.protocol);
};

const requiredText = z.string("is not set");

// Each message follows the setting's name. None quotes a value, because values hold passwords.
const SETTING_SCHEMAS = {
  HOST: z.string().default("127.0.0.1"),
  PORT: z
    .string()
    .refine(
      (text) => isWholeNumber(text) && Number(text) <= 65535,
      "must be a whole number from 0 to 65535",
    )
    .transform(Number)
    .default(3000),
  DATA_DIR: requiredText.transform((directory) => path.resolve(directory)),
  SERVER_SECRET: requiredText.min(
    MIN_SECRET_LENGTH,
    `must have at least ${MIN_SECRET_LENGTH} characters. Generate one with: openssl rand -hex 32`,
  ),
  SMTP_URL: requiredText.refine(
    (text) => isUrl(text, ["smtp:", "smtps:"]),
    "must be an smtp:// or smtps:// URL, with any special characters in its password percent-encoded",
  ),
  MAIL_FROM: requiredText.regex(
    SENDER_ADDRESS,
    "must be an e-mail address, or Name <address>",
  ),
  SMS_GATEWAY_URL: z
    .string()
    .refine(
      (text) =>
        isUrl(text, ["http:", "https:"]) &&
        text.includes("{to}") &&
        text.includes("{text}"),
      "must be an http:// or https:// URL that contains {to} and {text}",
    )
    .optional(),
  NOTIFICATION_SENDER: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (text) => isWholeNumber(text) || isSubnetList(text),
      'must be the number of proxies or a list of their addresses, such as "loopback". Trusting every peer would let clients forge their address',
    )
    .transform((text) => (isWholeNumber(text) ? Number(text) : text))
    .optional(),
};

export const SETTING_NAMES = Object.keys(SETTING_SCHEMAS);

/** Returns the settings in `names`, or throws one error that lists each problem. An empty value is unset. */
export const parseSettings = (environment, names = SETTING_NAMES) => {
  const settings = {};
  const problems = [];
  for (const name of names) {
    const { data, error } = SETTING_SCHEMAS[name].safeParse(
      environment[name] || undefined,
    );
    if (error) problems.push(`  ${name} ${error.issues[0].message}`);
    settings[name] = data;
  }
  if (problems.length > 0)
    throw new Error(
      ["Invalid settings (see .env.example):", ...problems].join("\n"),
    );
  return settings;
};

/** Reads settings from the environment, and then from .env in the working directory. */
export const loadSettings = (names) => {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
  return parseSettings(process.env, names);
};
