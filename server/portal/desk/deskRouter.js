import {
  LIMITS,
  normalizeBatchCode,
  RECEIPT_OUTCOMES,
  REJECTION_REASONS,
} from "@labpalam/rules";
import express from "express";
import { submitForm } from "../http/forms.js";
import { renderLivePage, renderView } from "../http/renderView.js";
import { getOrderRow } from "../orderRow.js";
import { createIncomingService } from "./incomingService.js";
import {
  findTube,
  getInitialValues,
  listTubes,
  readReceiptForm,
} from "./receiptForm.js";

export const createDeskRouter = (services) => {
  const { orders, receipts } = services;
  const { getIncomingBags } = createIncomingService(services);

  const getBag = ({ hospitalId }, batchCode) =>
    getOrderRow(orders, receipts.getReceivableOrder(hospitalId, batchCode).id);

  const renderReceiptForm = (response, order, formState) =>
    renderView(response, "desk/receipt", {
      order,
      tubes: listTubes(order.lines),
      outcomes: RECEIPT_OUTCOMES,
      reasons: REJECTION_REASONS,
      maxQuantity: LIMITS.maxQuantity,
      ...formState,
    });

  const showDesk = ({ staffMember }, response) =>
    renderLivePage(response, "desk", getIncomingBags(staffMember));

  const openBag = (response, order, batchCode) =>
    renderReceiptForm(response, order, {
      values: { ...getInitialValues(order.lines), batchCode },
    });

  /** `batchCode` is the code that opened the current bag. While one is open, a scan is of a tube. */
  const handleScan = ({ body, staffMember }, response) => {
    const { code = "", batchCode } = body;
    const order = getBag(staffMember, batchCode ?? code);
    if (batchCode === undefined) return openBag(response, order, code);
    return renderView(response, "desk/tubeScan", {
      order,
      code,
      tube: findTube(order.lines, code),
      isOpenBag: normalizeBatchCode(code) === normalizeBatchCode(batchCode),
    });
  };

  const submitReceipt = ({ body, staffMember }, response) => {
    const { batchCode = "" } = body;
    const order = getBag(staffMember, batchCode);
    submitForm(response, {
      submit: () => {
        const { rejectedCount } = receipts.recordReceipt(
          staffMember,
          batchCode,
          readReceiptForm(order.lines, body),
        );
        response.set("HX-Trigger", "saved");
        renderView(response, "desk/received", { order, rejectedCount });
      },
      renderForm: (errors) => renderReceiptForm(response, order, { errors }),
    });
  };

  return express
    .Router()
    .get("/", showDesk)
    .post("/scan", handleScan)
    .post("/receipt", submitReceipt);
};
