import { useMutation } from "@tanstack/react-query";
import { storeOrder } from "../../services/orderCache.js";

/** A mutation whose `mutationFn` resolves to the updated order, which is written to the cache. */
export const useOrderMutation = (mutationFn) =>
  useMutation({ mutationFn, onSuccess: (order) => storeOrder(order) });
