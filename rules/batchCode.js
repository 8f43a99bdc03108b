import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

/** Crockford base 32: no I, L, O or U. */
export const BATCH_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const BATCH_CODE_LENGTH = 12;

export const normalizeBatchCode = (text) =>
  text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");

/** Three groups of four, for reading aloud and writing on the bag. */
export const formatBatchCode = (code) => code.match(/.{4}/g).join("-");

/** A batch check lets a rider's phone verify a scan offline without knowing the code. */
export const createBatchCheck = (code, salt) => ({
  salt,
  hash: bytesToHex(sha256(utf8ToBytes(`${salt}:${normalizeBatchCode(code)}`))),
});

export const matchesBatchCheck = (code, { salt, hash }) =>
  createBatchCheck(code, salt).hash === hash;
