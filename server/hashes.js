import { createHash, createHmac } from "node:crypto";

export const getSha256 = (text) =>
  createHash("sha256").update(text).digest("base64url");

/** Returns an HMAC function over JSON values. Each `purpose` derives its own key from `secret`. */
export const createKeyedHasher = (secret, purpose) => {
  const key = createHmac("sha256", secret).update(purpose).digest();
  return (...values) =>
    createHmac("sha256", key).update(JSON.stringify(values)).digest("hex");
};
