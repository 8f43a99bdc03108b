import { SECOND_MS } from "@labpalam/rules";
import { useQuery } from "@tanstack/react-query";
import { ACCOUNT_KEY, refreshAccount } from "../../services/accountService.js";

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** The operator's `rider verify` runs outside the server process, so no socket event reports it. */
export const useVerificationPolling = () => {
  useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: refreshAccount,
    refetchInterval: POLL_INTERVAL_MS,
  });
};
