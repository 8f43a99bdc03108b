import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { queryClient } from "../../services/queryClient.js";

/** Tabs stay mounted, so react-query's refetch on mount runs only once. `queryKey` must be a constant. */
export function useRefetchOnFocus(queryKey) {
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        { queryKey, type: "active", stale: true },
        { cancelRefetch: false },
      );
    }, [queryKey]),
  );
}
