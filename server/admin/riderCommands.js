import {
  dateSchema,
  loginSchema,
  nameSchema,
  noteSchema,
  toColomboDate,
} from "@labpalam/rules";
import { createArgumentParser, runWithServices } from "./commandContext.js";
import { formatTable } from "./formatting.js";

const getRider = (riders, loginOrId) => {
  const login = loginSchema.safeParse(loginOrId).data;
  const rider = login
    ? riders.findRiderByLogin(login)
    : riders.findRider(loginOrId);
  if (!rider)
    throw new Error(
      `No rider has the login or id "${loginOrId}". See "rider list".`,
    );
  return rider;
};

const listRiders = () =>
  runWithServices(({ riders }) => {
    const rows = riders
      .listRiders()
      .map((rider) => [
        rider.id,
        rider.login,
        rider.verificationStatus,
        rider.verificationBy,
        rider.trainedOn,
        rider.networkName,
        rider.plate,
        rider.name,
      ]);
    console.log(
      formatTable(
        ["ID", "LOGIN", "STATUS", "BY", "TRAINED", "NETWORK", "PLATE", "NAME"],
        rows,
      ),
    );
  });

const saveDecision = (loginOrId, decision) =>
  runWithServices(({ riders }) => {
    const rider = riders.decideVerification(
      getRider(riders, loginOrId).id,
      decision,
    );
    console.log(
      `${rider.name} (${rider.login}) is ${rider.verificationStatus} in "${rider.networkName}".`,
    );
  });

const verifyRider = (loginOrId, { by, trained }) => {
  if (trained && trained > toColomboDate(Date.now()))
    throw new Error(`--trained ${trained} is in the future.`);
  return saveDecision(loginOrId, {
    status: "verified",
    decidedBy: by,
    trainedOn: trained,
  });
};

const suspendRider = (loginOrId, { by, reason }) =>
  saveDecision(loginOrId, { status: "suspended", decidedBy: by, reason });

export const registerRiderCommands = (program) => {
  const rider = program
    .command("rider")
    .description("list, verify and suspend riders");
  const addDecisionCommand = (name) =>
    rider
      .command(name)
      .argument("<login|id>", "what the rider signs in with, or the rider's id")
      .option(
        "--by <name>",
        "who decided",
        createArgumentParser(nameSchema),
        "Operator",
      );

  rider.command("list").description("list every rider").action(listRiders);
  addDecisionCommand("verify")
    .description("let a rider go on duty")
    .option(
      "--trained <date>",
      "the training date, as YYYY-MM-DD",
      createArgumentParser(dateSchema),
    )
    .action(verifyRider);
  addDecisionCommand("suspend")
    .description("stop a rider's offers; jobs in hand can still be delivered")
    .option(
      "--reason <text>",
      "shown to the rider",
      createArgumentParser(noteSchema),
    )
    .action(suspendRider);
};
