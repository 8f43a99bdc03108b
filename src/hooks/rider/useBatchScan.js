import { matchesBatchCheck } from "@labpalam/rules";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { device } from "../../device/index.js";
import { recordScan } from "../../services/scanService.js";
import { useAccount } from "../session/useAccount.js";

/** Records scans of `job` for one `step`, with a vibration for each result. */
export const useBatchScan = (job, step) => {
  const userId = useAccount().id;
  // Held from a correct read until it is refused, so that later reads cannot repeat or replace it.
  const isLocked = useRef(false);
  // A slow camera decodes a label only now and then, and each refusal is a permanent ledger entry.
  const wrongCodes = useRef(new Set());

  const mutation = useMutation({
    mutationFn: ({ code, typed }) =>
      recordScan(userId, job, { step, code, typed }),
    onSettled: (refusal, error, { isCorrect }) => {
      const isAccepted = !refusal && !error;
      if (isCorrect && !isAccepted) isLocked.current = false;
      device.alerts.playHaptic(isAccepted ? "success" : "error");
    },
  });

  const submitCode = (code, { typed }) => {
    if (isLocked.current) return;
    const isCorrect = matchesBatchCheck(code, job.batchCheck);
    if (isCorrect) isLocked.current = true;
    else wrongCodes.current.add(code);
    mutation.mutate({ code, typed, isCorrect });
  };

  const handleCode = (code, { typed }) => {
    if (typed || !wrongCodes.current.has(code)) submitCode(code, { typed });
  };

  return {
    handleCode,
    retryScan: () => submitCode(mutation.variables.code, mutation.variables),
    isPending: mutation.isPending,
    refusal: mutation.data,
    isSaveFailed: mutation.isError,
  };
};
