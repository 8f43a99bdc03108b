import { useEffect } from "react";
import { useStore } from "zustand";
import PanelSection from "./PanelSection.js";
import { getSignInUrl, signInPhone, takeLoginParameter } from "./testSignIn.js";
import { useDevAction } from "./useDevServer.js";

const createUnusedLogin = () =>
  `new-${crypto.randomUUID().slice(0, 4)}@example.com`;

const SignInSection = ({ phone, logins }) => {
  const currentLogin = useStore(
    phone.sessionStore,
    (session) => session.account?.email,
  );
  const {
    mutate: signIn,
    isPending,
    error,
  } = useDevAction((login) => signInPhone(phone, login));
  const rider = logins.find(({ label }) => label === "Rider");

  useEffect(() => {
    const login = takeLoginParameter();
    if (login) signIn(login);
  }, [signIn]);

  return (
    <PanelSection title="Sign in as" error={error}>
      <div className="panel-tiles">
        {logins.map(({ label, login, description }) => (
          <button
            key={login}
            title={login}
            aria-pressed={login === currentLogin}
            disabled={isPending}
            onClick={() => signIn(login)}
          >
            {label} <small>{description}</small>
          </button>
        ))}
      </div>
      <div className="panel-row">
        <button
          disabled={isPending}
          onClick={() => signIn(createUnusedLogin())}
        >
          New user
        </button>
        <a href={getSignInUrl(rider.login)} target="_blank" rel="noreferrer">
          Rider in a new tab
        </a>
      </div>
    </PanelSection>
  );
};

export default SignInSection;
