import { postDevJson } from "./devClient.js";

const LOGIN_PARAMETER = "login";

export const signInPhone = async (phone, login) => {
  const storageKey = `panel.token.${login}`;
  const { token } = await postDevJson("/sign-in", {
    login,
    previousToken: sessionStorage.getItem(storageKey),
  });
  sessionStorage.setItem(storageKey, token);
  await phone.switchSession(token);
};

/** The address of a page that signs in as `login` when it loads. */
export const getSignInUrl = (login) => {
  const url = new URL(window.location.href);
  url.searchParams.set(LOGIN_PARAMETER, login);
  return url.href;
};

/** Returns the login in the page's address, or null, and removes it so that a reload keeps the session. */
export const takeLoginParameter = () => {
  const url = new URL(window.location.href);
  const login = url.searchParams.get(LOGIN_PARAMETER);
  url.searchParams.delete(LOGIN_PARAMETER);
  window.history.replaceState(null, "", url);
  return login;
};
