import { loadSettings } from "../settings.js";
import { runWithServices } from "./commandContext.js";
import { verifyCustody } from "./custody/verifyCustody.js";

const printFinding = ({ subject, problems }) =>
  console.log(`${subject}: ${problems.join("; ")}`);

const runVerification = () => {
  const { SERVER_SECRET: secret } = loadSettings(["SERVER_SECRET"]);
  return runWithServices(({ database }) => {
    const { batchCount, findingCount } = verifyCustody(
      { database, secret },
      printFinding,
    );
    console.log(`Batches checked: ${batchCount}. Findings: ${findingCount}.`);
    if (findingCount > 0) process.exitCode = 1;
  });
};

export const registerCustodyCommands = (program) =>
  program
    .command("custody")
    .description("audit the custody ledger")
    .command("verify")
    .description(
      "name each batch whose records were altered, and exit with 1 if there is any",
    )
    .action(runVerification);
