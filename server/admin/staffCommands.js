import { emailSchema, nameSchema } from "@labpalam/rules";
import {
  createArgumentParser,
  getNetworkByName,
  runWithServices,
} from "./commandContext.js";
import { formatTable } from "./formatting.js";

const getHospitalByName = (networks, network, name) => {
  const hospital = networks
    .listHospitals(network.id)
    .find(
      (candidate) => candidate.name.toLowerCase() === name.trim().toLowerCase(),
    );
  if (!hospital)
    throw new Error(`"${network.name}" has no hospital named "${name}".`);
  return hospital;
};

const describeRole = ({ role, hospitalName, networkName }) =>
  role === "desk"
    ? `desk staff of "${hospitalName}"`
    : `a coordinator of "${networkName}"`;

const addMember = (email, options) =>
  runWithServices(({ networks, staff }) => {
    const existingMember = staff.findMember(email);
    if (existingMember)
      throw new Error(
        `${email} is already ${describeRole(existingMember)}. Use "staff remove" first.`,
      );
    const network = getNetworkByName(networks, options.network);
    // An empty --hospital must be an error, because omitting the option grants the whole network.
    const hospitalId =
      options.hospital === undefined
        ? null
        : getHospitalByName(networks, network, options.hospital).id;
    const member = staff.addMember({
      email,
      name: options.name,
      networkId: network.id,
      hospitalId,
    });
    console.log(
      `${email} is ${describeRole(member)}, and can sign in at /portal.`,
    );
  });

const removeMember = (email) =>
  runWithServices(({ staff }) => {
    if (!staff.removeMember(email))
      throw new Error(
        `No staff member has the e-mail ${email}. See "staff list".`,
      );
    console.log(`${email} is removed and signed out.`);
  });

const listMembers = () =>
  runWithServices(({ staff }) => {
    const rows = staff
      .listMembers()
      .map((member) => [
        member.email,
        member.role,
        member.networkName,
        member.hospitalName,
        member.name,
      ]);
    console.log(
      formatTable(["EMAIL", "ROLE", "NETWORK", "HOSPITAL", "NAME"], rows),
    );
  });

export const registerStaffCommands = (program) => {
  const staff = program
    .command("staff")
    .description("manage who can sign in to the hospital portal");
  const addMemberCommand = (name) =>
    staff
      .command(name)
      .argument(
        "<email>",
        "the member's login",
        createArgumentParser(emailSchema),
      );

  addMemberCommand("add")
    .description(
      "add a network's coordinator, or with --hospital, that hospital's desk staff",
    )
    .requiredOption("--network <name>", "the network's name")
    .option("--hospital <name>", "the hospital's name")
    .option(
      "--name <name>",
      "the name in custody records (default: the e-mail)",
      createArgumentParser(nameSchema),
    )
    .action(addMember);
  addMemberCommand("remove")
    .description("remove a member and end their sessions")
    .action(removeMember);
  staff.command("list").description("list every member").action(listMembers);
};
