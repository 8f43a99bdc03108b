import { applyQueueEntries } from "../../utils/queuedJob.js";
import { useOpenOrders } from "../orders/useOpenOrders.js";
import { useOrder } from "../orders/useOrder.js";
import { useScanQueue } from "./useScanQueue.js";

/**
 * One job with its unsent queue entries applied, as `{data, error, refetch}`. An open job comes
 * from the saved list, so it opens offline and costs no request.
 */
export const useJob = (orderId) => {
  const { entries } = useScanQueue();
  const listQuery = useOpenOrders({
    refetchOnMount: false,
    select: (jobs) => jobs.find(({ id }) => id === orderId),
  });
  const detailQuery = useOrder(orderId, { enabled: !listQuery.data });
  const {
    data: job,
    error,
    refetch,
  } = listQuery.data ? listQuery : detailQuery;
  return { data: job && applyQueueEntries(job, entries), error, refetch };
};
