import { randomInt } from "node:crypto";
import { DAY_MS, LIMITS, MINUTE_MS } from "@labpalam/rules";
import { createKeyedHasher } from "../hashes.js";
import { getLoginChannel } from "../notifications/channels.js";
import { Refusal } from "../Refusal.js";
import { getTranslator } from "../translations.js";
import { prepareSignInCodeQueries } from "./signInCodeQueries.js";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS = 5;
const REQUEST_LIMITS = [
  { windowMs: 10 * MINUTE_MS, maxRequests: 5 },
  { windowMs: DAY_MS, maxRequests: 30 },
];

const generateCode = () =>
  String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(
    LIMITS.signInCodeLength,
    "0",
  );

/** `audience` is "app" or "portal". A code issued for one is invalid for the other. */
export const createSignInCodeService = ({
  database,
  clock,
  secret,
  channels,
}) => {
  const queries = prepareSignInCodeQueries(database);
  const computeHash = createKeyedHasher(secret, "sign-in codes");

  /** Stores and returns a new code, which supersedes the login's earlier ones. */
  const issueCode = ({ audience, login }) => {
    const loginHash = computeHash(audience, login);
    for (const { windowMs, maxRequests } of REQUEST_LIMITS) {
      if (
        queries.countSince.get(loginHash, clock.now() - windowMs) >= maxRequests
      )
        throw new Refusal("rate_limited");
    }
    const code = generateCode();
    queries.insert.run(loginHash, computeHash(loginHash, code), clock.now());
    return code;
  };

  /** Resolves to whether the sender accepted the message. */
  const deliverCode = ({ login, code, language }) => {
    const t = getTranslator(language);
    return channels.send(getLoginChannel(login), {
      login,
      title: t("messages:signIn.title", { code }),
      body: t("messages:signIn.body", { code }),
    });
  };

  const sendCode = async ({ audience, login, language }) => {
    if (!channels.isAvailable(getLoginChannel(login)))
      throw new Refusal("sms_unavailable", { field: "login" });
    const code = issueCode({ audience, login });
    if (await deliverCode({ login, code, language })) return;
    // An unsent code must neither replace the previous one nor use up the login's requests.
    const loginHash = computeHash(audience, login);
    queries.deleteUnattempted.run(loginHash, computeHash(loginHash, code));
    throw new Refusal("code_not_sent");
  };

  const isRedeemable = ({ usedAt, attemptCount, createdAt }) =>
    usedAt === null &&
    attemptCount < MAX_ATTEMPTS &&
    clock.now() - createdAt < CODE_LIFETIME_MS;

  /** Throws unless `code` is correct. Call it outside a transaction, so that a failed attempt is counted. */
  const redeemCode = ({ audience, login, code }) => {
    const loginHash = computeHash(audience, login);
    const storedCode = queries.findLatest.get(loginHash);
    if (storedCode && isRedeemable(storedCode)) {
      const isCorrect = storedCode.codeHash === computeHash(loginHash, code);
      queries.recordAttempt.run({
        id: storedCode.id,
        usedAt: isCorrect ? clock.now() : null,
      });
      if (isCorrect) return;
    }
    throw new Refusal("wrong_code", { field: "code" });
  };

  const purgeExpiredCodes = () =>
    queries.deleteBefore.run(clock.now() - DAY_MS);

  return { issueCode, deliverCode, sendCode, redeemCode, purgeExpiredCodes };
};
