import { checkScan, hasPosition } from "@labpalam/rules";
import { Refusal } from "../Refusal.js";
import { resolveActionTime } from "./actionTime.js";
import { getRiderActor } from "./orderRecord.js";

// Bounds a batch's ledger. Further invalid scans are refused without an entry.
const MAX_RECORDED_REFUSALS = 100;

const isStepRecorded = (order, step) =>
  step === "pickup"
    ? order.pickedUpAt !== null || order.bagStatus !== null
    : order.deliveredAt !== null || order.bagStatus === "delivered";

/** What a rider can do to a job. Each function takes a record read in the current transaction. */
export const createRiderActionService = ({
  clock,
  ledger,
  lifecycle,
  orders,
}) => {
  const createEntry = (order, action, details) => {
    const now = clock.now();
    const sentAt = action.sentAt ?? now;
    const { at, ...timeFlags } = resolveActionTime({
      at: action.at ?? sentAt,
      sentAt,
      previousStepAt: order.pickedUpAt ?? order.assignedAt,
      now,
    });
    return {
      actor: getRiderActor(order),
      at,
      position: hasPosition(action)
        ? { lat: action.lat, lng: action.lng }
        : null,
      requestId: action.requestId,
      details: { ...details, ...timeFlags },
    };
  };

  const acceptScan = (order, scan) => {
    const entry = createEntry(order, scan, { typed: scan.typed });
    if (order.bagStatus !== null)
      lifecycle.settleBag(order, "delivered", entry);
    else
      lifecycle.transitionOrder(
        order,
        scan.step === "pickup" ? "picked_up" : "delivered",
        { entry },
      );
  };

  const recordRefusedScan = (order, scan, refusal) => {
    const details = {
      step: scan.step,
      typed: scan.typed,
      reason: refusal.code,
      ...refusal.details,
    };
    ledger.appendEntry(order.batchId, {
      ...createEntry(order, scan, details),
      kind: "scan_refused",
    });
    // Saving raises the revision, so that clients get the new entry.
    return orders.saveOrder(order, {});
  };

  /** Returns a Refusal, and does not throw it, because a refused scan must still be committed. */
  const recordScan = (order, scan) => {
    const refusedScans = ledger
      .listEntries(order.batchId)
      .filter((entry) => entry.kind === "scan_refused");
    const replayedScan = refusedScans.find(
      (entry) =>
        entry.requestId === scan.requestId && entry.details.step === scan.step,
    );
    if (replayedScan) {
      const { reason, distanceMeters } = replayedScan.details;
      return new Refusal(reason, {
        details: distanceMeters && { distanceMeters },
      });
    }

    const refusal = checkScan(orders.getSummary(order, "rider"), scan);
    if (refusal === null) {
      acceptScan(order, scan);
      return null;
    }
    const hasCorrectCode = refusal.code !== "batch_mismatch";
    if (hasCorrectCode && isStepRecorded(order, scan.step)) return null;

    if (hasCorrectCode && scan.step === "pickup") {
      // The order was cancelled or failed before this scan arrived, but the bag has left.
      lifecycle.flagDepartedBag(recordRefusedScan(order, scan, refusal));
    } else if (refusedScans.length < MAX_RECORDED_REFUSALS) {
      // The center must not learn where the rider is once the order has ended.
      recordRefusedScan(
        order,
        order.isOpen ? scan : { ...scan, lat: null, lng: null },
        refusal,
      );
    }
    return new Refusal(refusal.code, { details: refusal.details });
  };

  const failJob = (order, failure) => {
    const isReplay =
      order.status === "failed" &&
      ledger.findEntry(order.batchId, "failed").requestId === failure.requestId;
    if (!isReplay)
      lifecycle.failOrder(order, failure.reason, createEntry(order, failure));
  };

  return { recordScan, failJob };
};
