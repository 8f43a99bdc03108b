import { randomUUID } from "node:crypto";

/** Records the lab's receipt of `order`, with one of `lines` for each of its sample lines. */
export const recordLabReceipt = (
  server,
  order,
  lines,
  staffName = "Test Desk",
) => {
  const staffMember = server.services.staff.addMember({
    email: `desk-${randomUUID()}@example.com`,
    name: staffName,
    networkId: server.networkA.id,
    hospitalId: order.hospitalId,
  });
  server.services.receipts.recordReceipt(staffMember, order.batch.code, {
    lines,
  });
};
