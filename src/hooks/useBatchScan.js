import { matchesBatchCheck } from "@labpalam/rules";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { device } from "../device/index.js";
import { recordScan } from "../services/scanService.js";
import { useAccount } from "./useAccount.js";

/** Records scans of `job` for one `step`, and calls `onSaved` once a valid one is in storage. */
export function useBatchScan({ job, step, onSaved }) {
  const userId = useAccount().id;
  // Held from a correct read until it is refused, so that later reads cannot repeat or replace it.
  const isLocked = useRef(false);

  const mutation = useMutation({
    mutationFn: ({ code, typed }) =>
      recordScan(userId, job, { step, code, typed }),
    onSettled: (refusal, error, { code }) => {
      const isSaved = !refusal && !error;
      if (!isSaved && matchesBatchCheck(code, job.batchCheck))
        isLocked.current = false;
      device.alerts.playHaptic(isSaved ? "success" : "error");
      if (isSaved) onSaved();
    },
  });

  const submitCode = (code, { typed }) => {
    if (isLocked.current) return;
    isLocked.current = matchesBatchCheck(code, job.batchCheck);
    mutation.mutate({ code, typed });
  };

  return {
    submitCode,
    retryScan: () => submitCode(mutation.variables.code, mutation.variables),
    isPending: mutation.isPending,
    refusal: mutation.data,
    isSaveFailed: mutation.isError,
  };
}
