import escapeHtml from "escape-html";
import { i18n } from "../../services/i18n.js";

/** HTML that `html` interpolates without escaping. Never construct it from user input. */
export class Markup {
  constructor(source) {
    this.source = source;
  }
}

const serializeValue = (value) => {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  return [null, undefined, false].includes(value) ? "" : escapeHtml(value);
};

/** A template tag that escapes every value but Markup, joins arrays and omits null and false. */
export const html = (strings, ...values) =>
  new Markup(
    strings
      .map((string, index) => string + serializeValue(values[index]))
      .join(""),
  );

/** Returns a complete HTML document as a string. `styles` is CSS and `body` is Markup. */
export const renderDocument = ({ title, styles, body }) => {
  const styleElement = new Markup(`<style>
    * { box-sizing: border-box; margin: 0; }
    body { font-family: sans-serif; color: #000; background: #fff; overflow-wrap: anywhere; }
    ${styles}
  </style>`);

  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
};
