import { LIMITS } from "@labpalam/rules";
import express from "express";
import { GUARD_LIMITS } from "../../guardLimits.js";
import { describeError } from "../../http/errorHandler.js";
import { t } from "../translator.js";

// The largest form is a receipt: a field for each tube, and a few more for each line.
const MAX_FIELD_COUNT = LIMITS.maxLines * (LIMITS.maxQuantity + 10);

const omitBlankAndRepeatedFields = (request, _response, next) => {
  request.body = Object.fromEntries(
    Object.entries(request.body ?? {}).filter(
      ([, value]) => typeof value === "string" && value !== "",
    ),
  );
  next();
};

/** Makes `request.body` a flat object of non-empty strings. */
export const parseForm = [
  express.urlencoded({
    limit: GUARD_LIMITS.maxBodyBytes,
    parameterLimit: MAX_FIELD_COUNT,
  }),
  omitBlankAndRepeatedFields,
];

/** Calls `submit()`. If it throws field errors, sets status 422 and calls `renderForm(errors)`. */
export const submitForm = (response, { submit, renderForm }) => {
  try {
    submit();
  } catch (error) {
    const { status, fields } = describeError(error, t);
    if (!fields) throw error;
    response.status(status);
    renderForm(fields);
  }
};
