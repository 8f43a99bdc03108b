import { once } from "node:events";
import net from "node:net";
import { parseArgs } from "node:util";

export const USAGE =
  "Usage: npm run dev -- [--port 3000] [--app-port 8081] [EXTRACT.osm.pbf]";
const MAX_PORT = 65535;

/** Connecting finds a listener on either loopback address, which binding one address would miss. */
const isPortInUse = async (port) => {
  const socket = net.connect(port, "localhost");
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
};

/** Resolves to the port that the option `optionName` gives, or rejects if it is invalid or in use. */
const readFreePort = async (values, optionName) => {
  const port = Number(values[optionName]);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT)
    throw new Error(
      `--${optionName} must be an integer from 1 to ${MAX_PORT}, not "${values[optionName]}".`,
    );
  if (await isPortInUse(port))
    throw new Error(
      `Port ${port} is in use. Stop the program that holds it, or choose another with --${optionName}.`,
    );
  return port;
};

/** Resolves to `{port, appPort, extractPath}` for the command-line arguments `args`. */
export const readStartOptions = async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      port: { type: "string", default: "3000" },
      "app-port": { type: "string", default: "8081" },
    },
  });
  const port = await readFreePort(values, "port");
  const appPort = await readFreePort(values, "app-port");
  if (port === appPort) throw new Error("--port and --app-port must differ.");
  return { port, appPort, extractPath: positionals[0] };
};
