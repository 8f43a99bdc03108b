import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/** Returns the E.164 form of a phone number, read as Sri Lankan by default, or null if invalid. */
export const normalizePhone = (text) => {
  const phoneNumber = parsePhoneNumberFromString(
    text.replace(/[()]/g, "").trim(),
    { defaultCountry: "LK", extract: false },
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
};

export const isSriLankanMobile = (e164Phone) => e164Phone.startsWith("+947");

export const isEmailLogin = (login) => login.includes("@");
