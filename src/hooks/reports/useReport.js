import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { queryClient } from "../../services/queryClient.js";
import { getReport } from "../../services/reportService.js";
import { useRealtimeEvent } from "../common/useRealtimeEvent.js";

const REPORTS_KEY = ["reports"];

export const useReport = (period, date) => {
  const isFocused = useIsFocused();
  useRealtimeEvent("order.updated", () =>
    queryClient.invalidateQueries({ queryKey: REPORTS_KEY }),
  );

  return useQuery({
    queryKey: [...REPORTS_KEY, period, date],
    queryFn: () => getReport(period, date),
    // The tab stays mounted, and must not refetch on each order event while it is hidden.
    enabled: isFocused,
  });
};
