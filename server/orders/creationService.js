import { randomInt, randomUUID } from "node:crypto";
import {
  BATCH_CODE_ALPHABET,
  BATCH_CODE_LENGTH,
  getSlaDeadline,
} from "@labpalam/rules";
import { getSha256 } from "../hashes.js";
import { Refusal } from "../Refusal.js";
import { prepareCreationQueries } from "./creationQueries.js";
import {
  getBatchContents,
  getCenterActor,
  getPickupPoint,
} from "./orderRecord.js";
import { appendSearchTerms } from "./searchText.js";

const generateBatchCode = () =>
  Array.from(
    { length: BATCH_CODE_LENGTH },
    () => BATCH_CODE_ALPHABET[randomInt(BATCH_CODE_ALPHABET.length)],
  ).join("");

const listBarcodes = (lines) => lines.flatMap((line) => line.barcodes);

const toLineColumns = (line) => ({
  type: line.type,
  otherLabel: line.type === "other" ? line.otherLabel : null,
  quantity: line.quantity,
  tempSensitive: Number(line.tempSensitive),
  handling: line.handling || null,
  barcodes: JSON.stringify(line.barcodes),
});

const hashDraft = ({ hospitalId, priority, pickupNote, lines }) =>
  getSha256(
    JSON.stringify([
      hospitalId,
      priority,
      pickupNote ?? "",
      lines.map(toLineColumns),
    ]),
  );

export const createCreationService = ({
  database,
  clock,
  runTransaction,
  events,
  ledger,
  networks,
  orders,
  partnerships,
}) => {
  const queries = prepareCreationQueries(database);

  const getApprovedNetwork = (centerId, hospitalId) => {
    const hospital = networks.findHospital(hospitalId);
    const partnership =
      hospital && partnerships.findPartnership(centerId, hospital.networkId);
    if (partnership?.status !== "approved")
      throw new Refusal("hospital_not_approved", { field: "hospitalId" });
    return networks.getNetwork(hospital.networkId);
  };

  const assertBarcodesUnused = (centerId, lines) => {
    const barcodes = listBarcodes(lines);
    const conflict =
      barcodes.length > 0 &&
      queries.findLiveBarcode.get({
        centerId,
        barcodes: JSON.stringify(barcodes),
      });
    if (!conflict) return;
    const lineIndex = lines.findIndex((line) =>
      line.barcodes.includes(conflict.barcode),
    );
    throw new Refusal("tube_in_use", {
      field: `lines.${lineIndex}.barcodes`,
      details: conflict,
    });
  };

  const insertOrder = (centerId, draft, network) => {
    const orderId = randomUUID();
    const createdAt = clock.now();
    queries.insertOrder.run({
      ...draft,
      id: orderId,
      requestHash: hashDraft(draft),
      centerId,
      networkId: network.id,
      pickupNote: draft.pickupNote ?? "",
      createdAt,
      deadlineAt: getSlaDeadline(createdAt, draft.priority, network),
    });
    draft.lines.forEach((line, lineIndex) =>
      queries.insertLine.run({
        ...toLineColumns(line),
        id: randomUUID(),
        orderId,
        lineIndex,
      }),
    );
    queries.insertBatch.run({
      id: randomUUID(),
      orderId,
      code: generateBatchCode(),
      createdAt,
    });
    return orders.findOrder(orderId);
  };

  /** Idempotent on `draft.requestId`. Returns the order record. */
  const createOrder = (centerId, draft) =>
    runTransaction(() => {
      const earlierOrder = queries.findByRequestId.get(
        draft.requestId,
        centerId,
      );
      if (earlierOrder?.requestHash === hashDraft(draft))
        return orders.findOrder(earlierOrder.id);
      if (earlierOrder)
        throw new Refusal("request_id_reused", {
          details: { orderId: earlierOrder.id },
        });

      const network = getApprovedNetwork(centerId, draft.hospitalId);
      assertBarcodesUnused(centerId, draft.lines);
      const order = insertOrder(centerId, draft, network);
      ledger.openLedger(
        order.batchId,
        getBatchContents(order, orders.listLines(order.id)),
        {
          actor: getCenterActor(order),
          at: order.createdAt,
          position: getPickupPoint(order),
        },
      );
      events.emit("order.created", { networkId: network.id });
      const searchTerms = [
        `#${order.number}`,
        order.hospitalName,
        ...listBarcodes(draft.lines),
      ];
      return orders.saveOrder(order, {
        searchText: appendSearchTerms("", searchTerms),
      });
    });

  return { createOrder };
};
