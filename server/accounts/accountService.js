import { randomUUID } from "node:crypto";
import { isEmailLogin, OPTIONAL_NOTIFICATION_KINDS } from "@labpalam/rules";
import { Refusal } from "../Refusal.js";
import { prepareAccountQueries } from "./accountQueries.js";

const DEFAULT_NOTIFICATION_SETTINGS = Object.fromEntries(
  OPTIONAL_NOTIFICATION_KINDS.map((kind) => [kind, true]),
);

export const createAccountService = ({
  database,
  clock,
  runTransaction,
  events,
  sessions,
}) => {
  const queries = prepareAccountQueries(database);

  /** Returns a token for a login that the caller has verified. The first sign-in creates the account. */
  const signIn = ({ login, language }) =>
    runTransaction(() => {
      const contact = isEmailLogin(login)
        ? { email: login, phone: null }
        : { email: null, phone: login };
      const userId = queries.upsertByLogin.get({
        id: randomUUID(),
        login,
        ...contact,
        language,
        now: clock.now(),
      });
      return sessions.createSession(userId);
    });

  const getAccount = (userId) => {
    const account = queries.findById.get(userId);
    return {
      ...account,
      notificationSettings: {
        ...DEFAULT_NOTIFICATION_SETTINGS,
        ...JSON.parse(account.notificationSettings),
      },
    };
  };

  const assignRole = (userId, role) => {
    if (queries.assignRole.run({ id: userId, role }).changes === 0)
      throw new Refusal("already_registered");
  };

  const updatePreferences = (
    userId,
    { language = null, notificationSettings = {} },
  ) => {
    queries.updatePreferences.run({
      id: userId,
      language,
      notificationSettings: JSON.stringify(notificationSettings),
    });
  };

  const deleteAccount = (user) =>
    runTransaction(() => {
      if (queries.hasOpenOrders.get(user))
        throw new Refusal("account_has_open_orders");
      sessions.revokeSessions(sessions.listTokenHashes(user.id));
      for (const erasure of queries.erasures)
        erasure.run({ userId: user.id, now: clock.now() });
      if (user.riderId) events.emit("rider.deleted", { riderId: user.riderId });
    });

  return { signIn, getAccount, assignRole, updatePreferences, deleteAccount };
};
