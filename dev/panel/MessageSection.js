import { toColomboTime } from "@labpalam/rules";
import PanelSection from "./PanelSection.js";

const CHANNEL_LABELS = { email: "E-mail", sms: "SMS", push: "Push" };

const MessageSection = ({ messages }) => (
  <PanelSection title="Sent codes and notifications">
    <ul className="panel-messages" tabIndex={0}>
      {messages.length === 0 && (
        <li>
          <small>
            Nothing yet. Sign in with center@example.com, or with any e-mail
            address or mobile number, and the code appears here.
          </small>
        </li>
      )}
      {messages.map(({ id, at, channel, to, text, code }) => (
        <li key={id}>
          <small>
            {toColomboTime(at).format("HH:mm")} · {CHANNEL_LABELS[channel]} to{" "}
            {to}
          </small>
          {code ? <code>{code}</code> : text}
        </li>
      ))}
    </ul>
  </PanelSection>
);

export default MessageSection;
