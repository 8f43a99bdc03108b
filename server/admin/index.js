import { Command } from "commander";
import { registerBackupCommands } from "./backupCommands.js";
import { registerCustodyCommands } from "./custodyCommands.js";
import { getErrorMessage } from "./errorMessages.js";
import { registerImportCommands } from "./importCommands.js";
import { registerNetworkCommands } from "./networkCommands.js";
import { registerRiderCommands } from "./riderCommands.js";
import { registerRoadsCommands } from "./roadsCommands.js";
import { registerStaffCommands } from "./staffCommands.js";

const program = new Command("npm run admin --")
  .description("LabPalam operator commands. They act on the data in DATA_DIR.")
  .showHelpAfterError("Add --help for usage.");

registerNetworkCommands(program);
registerImportCommands(program);
registerRiderCommands(program);
registerStaffCommands(program);
registerRoadsCommands(program);
registerCustodyCommands(program);
registerBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${getErrorMessage(error)}`);
  process.exitCode = 1;
}
