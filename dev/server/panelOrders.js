import { SELECT_ORDER_RECORDS } from "../../server/orders/orderQueries.js";
import {
  getHospitalPoint,
  getPickupPoint,
} from "../../server/orders/orderRecord.js";

/** Every center's orders with their batch codes: open orders first, then newest first. */
export const listPanelOrders = ({ database }) =>
  database
    .prepare(
      `${SELECT_ORDER_RECORDS} ORDER BY orders.isOpen DESC, orders.number DESC`,
    )
    .all()
    .map((order) => ({
      id: order.id,
      number: order.number,
      status: order.status,
      centerId: order.centerId,
      networkId: order.networkId,
      batchCode: order.batchCode,
      center: { name: order.centerName, ...getPickupPoint(order) },
      hospital: { name: order.hospitalName, ...getHospitalPoint(order) },
    }));
