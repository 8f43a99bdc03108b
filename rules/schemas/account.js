import { z } from "zod";
import {
  isEmailLogin,
  isSriLankanMobile,
  normalizePhone,
} from "../contacts.js";
import { LANGUAGES, OPTIONAL_NOTIFICATION_KINDS } from "../enums.js";
import { LIMITS } from "../limits.js";
import { createListSchema, idSchema, pageSizeSchema } from "./fields.js";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254, "emailInvalid")
  .regex(z.regexes.email, "emailInvalid");

const normalizeLogin = (text) => {
  if (isEmailLogin(text)) return emailSchema.safeParse(text).data ?? null;
  const phone = normalizePhone(text);
  return phone !== null && isSriLankanMobile(phone) ? phone : null;
};

/** A lower-case e-mail address or an E.164 Sri Lankan mobile number. */
export const loginSchema = z
  .string()
  .trim()
  .min(1)
  .refine((text) => normalizeLogin(text) !== null, "loginInvalid")
  .transform(normalizeLogin);

export const signInCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`), "signInCodeInvalid");

export const signInCodeRequestSchema = z.object({ login: loginSchema });
export const signInSchema = z.object({
  login: loginSchema,
  code: signInCodeSchema,
});

export const preferencesSchema = z.object({
  language: z.enum(LANGUAGES).optional(),
  notificationSettings: z
    .object(
      Object.fromEntries(
        OPTIONAL_NOTIFICATION_KINDS.map((kind) => [
          kind,
          z.boolean().optional(),
        ]),
      ),
    )
    .optional(),
});

export const deviceTokenSchema = z.object({
  token: z.string().min(1).max(500),
  platform: z.string().min(1).max(20),
});

export const notificationListSchema = z.object({
  cursor: z.coerce.number().int().optional(),
  limit: pageSizeSchema,
});
export const notificationReadSchema = z.object({
  ids: createListSchema(idSchema, { maxLength: LIMITS.maxPageSize }).optional(),
});
