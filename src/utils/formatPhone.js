const SRI_LANKAN_NUMBER = /^\+94(\d{2})(\d{3})(\d{4})$/;

/** Formats a Sri Lankan E.164 number as "077 123 4567", and returns other text unchanged. */
export const formatPhone = (phone) =>
  phone.replace(SRI_LANKAN_NUMBER, "0$1 $2 $3");

export const formatLogin = (account) =>
  account.email ?? formatPhone(account.phone);
