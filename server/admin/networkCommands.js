import { nameSchema } from "@labpalam/rules";
import { InvalidArgumentError } from "commander";
import { createArgumentParser, runWithServices } from "./commandContext.js";
import { formatTable } from "./formatting.js";

const MAX_SLA_MINUTES = 7 * 24 * 60;

const parseMinutes = (text) => {
  const minutes = Number(text);
  if (!/^\d+$/.test(text) || minutes < 1 || minutes > MAX_SLA_MINUTES)
    throw new InvalidArgumentError(
      `Expected a whole number of minutes from 1 to ${MAX_SLA_MINUTES}.`,
    );
  return minutes;
};

const addNetwork = (name, { slaRoutine, slaUrgent }) =>
  runWithServices(({ networks }) => {
    if (networks.findNetworkByName(name))
      throw new Error(`A network named "${name}" already exists.`);
    const { id } = networks.addNetwork({
      name,
      slaMinutesRoutine: slaRoutine,
      slaMinutesUrgent: slaUrgent,
    });
    console.log(
      `Added network "${name}" (${id}). SLA: routine ${slaRoutine} min, urgent ${slaUrgent} min.`,
    );
  });

const listNetworks = () =>
  runWithServices(({ networks }) => {
    const rows = networks
      .listNetworks()
      .map((network) => [
        network.name,
        network.slaMinutesRoutine,
        network.slaMinutesUrgent,
        networks.listHospitals(network.id).length,
        networks.listServiceAreas(network.id).length,
      ]);
    console.log(
      formatTable(
        ["NAME", "ROUTINE SLA", "URGENT SLA", "HOSPITALS", "AREAS"],
        rows,
      ),
    );
  });

export const registerNetworkCommands = (program) => {
  const network = program
    .command("network")
    .description("add and list hospital networks");
  network
    .command("add")
    .description("add a hospital network")
    .argument(
      "<name>",
      "the name that users see",
      createArgumentParser(nameSchema),
    )
    .requiredOption(
      "--sla-routine <minutes>",
      "the deadline of routine and priority orders",
      parseMinutes,
    )
    .requiredOption(
      "--sla-urgent <minutes>",
      "the deadline of urgent orders",
      parseMinutes,
    )
    .action(addNetwork);
  network.command("list").description("list the networks").action(listNetworks);
};
