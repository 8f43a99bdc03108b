/** An expected rejection of a request. `code` is a key of the `errors` locale namespace. */
export class Refusal extends Error {
  /**
   * @param {string} code
   * @param {{field?: string, details?: object}} [options] `field` is the input path at fault.
   *   `details` are the message's interpolation values, and are also sent to the client.
   */
  constructor(code, { field, details } = {}) {
    super(code);
    this.name = "Refusal";
    this.code = code;
    this.field = field;
    this.details = details;
  }
}
