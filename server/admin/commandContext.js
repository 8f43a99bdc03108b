import path from "node:path";
import { InvalidArgumentError } from "commander";
import { systemClock } from "../clock.js";
import { createDirectoryServices } from "../createServices.js";
import { prepareDataDirectory } from "../dataDirectory.js";
import { getDatabasePath, openDatabase } from "../db/connection.js";
import { createLogger } from "../logger.js";
import { loadSettings } from "../settings.js";
import { getValidationMessages } from "./errorMessages.js";

/** Returns DATA_DIR, after creating it if needed. */
export const getDataDirectory = () => {
  const { DATA_DIR } = loadSettings(["DATA_DIR"]);
  prepareDataDirectory(DATA_DIR);
  return DATA_DIR;
};

/** Calls `action(services)` with the directory services of DATA_DIR's database, then closes it. */
export const runWithServices = async (action) => {
  const database = openDatabase(getDatabasePath(getDataDirectory()));
  try {
    return await action(
      createDirectoryServices({
        database,
        clock: systemClock,
        logger: createLogger(process.stderr),
      }),
    );
  } finally {
    database.close();
  }
};

export const getNetworkByName = (networks, name) => {
  const network = networks.findNetworkByName(name.trim());
  if (network) return network;
  const knownNames = networks
    .listNetworks()
    .map((knownNetwork) => `"${knownNetwork.name}"`);
  const hint =
    knownNames.length > 0
      ? `The networks are ${knownNames.join(", ")}.`
      : 'Create it with "network add".';
  throw new Error(`No network is named "${name}". ${hint}`);
};

/** Turns a zod schema into a commander parser for an argument or option. */
export const createArgumentParser = (schema) => (text) => {
  const { data, error } = schema.safeParse(text);
  if (error)
    throw new InvalidArgumentError(
      Object.values(getValidationMessages(error)).join(". "),
    );
  return data;
};

/** npm runs a script in the project's root, and passes the operator's working directory as INIT_CWD. */
export const resolveFileArgument = (filePath) =>
  path.resolve(process.env.INIT_CWD ?? ".", filePath);
