import { emailSchema, signInCodeSchema } from "@labpalam/rules";
import express from "express";
import { z } from "zod";
import { createAddressLimiter } from "../../http/rateLimiters.js";
import { Refusal } from "../../Refusal.js";
import { submitForm } from "../http/forms.js";
import { renderView } from "../http/renderView.js";
import {
  clearSessionCookie,
  getSessionToken,
  setSessionCookie,
} from "../http/session.js";

const codeRequestSchema = z.object({ email: emailSchema });
const signInSchema = codeRequestSchema.extend({ code: signInCodeSchema });

export const createSignInRouter = ({ signInCodes, staff }, limits) => {
  const limitByAddress = createAddressLimiter(limits.publicRequestsPerAddress);

  /** Every address is issued a code and the mail is not awaited, so no reply or delay reveals who is staff. */
  const sendCode = (email) => {
    const code = signInCodes.issueCode({ audience: "portal", login: email });
    if (staff.findMember(email))
      signInCodes.deliverCode({ login: email, code, language: "en" });
  };

  const redeemCode = ({ email, code }) => {
    signInCodes.redeemCode({ audience: "portal", login: email, code });
    const staffMember = staff.findMember(email);
    if (!staffMember) throw new Refusal("wrong_code", { field: "code" });
    return staff.createSession(staffMember.id);
  };

  const showEmailForm = (request, response) =>
    renderView(response, "signIn/email", {
      values: { email: emailSchema.safeParse(request.query.email).data },
    });

  const submitEmail = (request, response) =>
    submitForm(response, {
      submit: () => {
        const values = codeRequestSchema.parse(request.body);
        sendCode(values.email);
        renderView(response, "signIn/code", { values });
      },
      renderForm: (errors) => renderView(response, "signIn/email", { errors }),
    });

  const submitCode = (request, response) =>
    submitForm(response, {
      submit: () => {
        const token = redeemCode(signInSchema.parse(request.body));
        staff.revokeSession(getSessionToken(request));
        setSessionCookie(request, response, token).redirect(303, "/portal");
      },
      renderForm: (errors) =>
        renderView(response, errors.email ? "signIn/email" : "signIn/code", {
          errors,
        }),
    });

  const signOut = (request, response) => {
    staff.revokeSession(getSessionToken(request));
    clearSessionCookie(request, response).redirect(303, "/portal/sign-in");
  };

  return express
    .Router()
    .get(["/sign-in", "/sign-in/code"], showEmailForm)
    .post("/sign-in/code", limitByAddress, submitEmail)
    .post("/sign-in", limitByAddress, submitCode)
    .post("/sign-out", signOut);
};
