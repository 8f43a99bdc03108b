import { signInCodeRequestSchema, signInSchema } from "@labpalam/rules";

export const createSignInRoutes = ({
  accounts,
  channels,
  riders,
  sessions,
  signInCodes,
}) => [
  {
    method: "get",
    path: "/sign-in/methods",
    summary: "List the kinds of login that this server can send a code to",
    access: "public",
    handle: () => ({
      email: channels.isAvailable("email"),
      phone: channels.isAvailable("sms"),
    }),
  },
  {
    method: "post",
    path: "/sign-in/code",
    summary: "Send a sign-in code to a phone number or e-mail address",
    access: "public",
    body: signInCodeRequestSchema,
    handle: ({ body, language }) =>
      signInCodes.sendCode({ audience: "app", login: body.login, language }),
  },
  {
    method: "post",
    path: "/sign-in",
    summary: "Exchange a sign-in code for a token",
    access: "public",
    body: signInSchema,
    handle: ({ body, language }) => {
      signInCodes.redeemCode({ audience: "app", ...body });
      return { token: accounts.signIn({ login: body.login, language }) };
    },
  },
  {
    method: "post",
    path: "/sign-out",
    summary: "Revoke this token. A rider with no other token goes off duty",
    access: "signedIn",
    handle: ({ user }) => {
      sessions.revokeSessions([user.tokenHash]);
      if (user.riderId && sessions.listTokenHashes(user.id).length === 0)
        riders.setDuty(user.riderId, false);
    },
  },
];
