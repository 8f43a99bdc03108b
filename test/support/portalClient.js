import { randomUUID } from "node:crypto";
import { SESSION_COOKIE_NAME } from "../../server/portal/http/session.js";

/** A client that sends what htmx on a portal page sends. Each call resolves to `{status, headers, text}`. */
export const createPortalClient = (server, token) => {
  const sendRequest = async (method, path, body, headers) => {
    const response = await fetch(`${server.url}/portal${path}`, {
      method,
      body,
      redirect: "manual",
      headers: {
        ...(token && { Cookie: `${SESSION_COOKIE_NAME}=${token}` }),
        ...headers,
      },
    });
    return {
      status: response.status,
      headers: response.headers,
      text: await response.text(),
    };
  };

  return {
    token,
    getPage: (path, headers) => sendRequest("GET", path, undefined, headers),
    get: (path) =>
      sendRequest("GET", path, undefined, { "HX-Request": "true" }),
    post: (path, fields, headers = { Origin: server.url }) =>
      sendRequest("POST", path, new URLSearchParams(fields), {
        "HX-Request": "true",
        ...headers,
      }),
  };
};

const createStaffMember = (server, details) => {
  const { staff } = server.services;
  const member = staff.addMember({
    email: `staff-${randomUUID()}@example.com`,
    ...details,
  });
  return {
    ...member,
    ...createPortalClient(server, staff.createSession(member.id)),
  };
};

export const createCoordinator = (server, network = server.networkA) => {
  const coordinator = createStaffMember(server, {
    name: "Test Coordinator",
    networkId: network.id,
  });

  /** Opens the rider's dialog, and resolves to a function that submits it. */
  const openDecision = async (rider, decision) => {
    const path = `/riders/${rider.id}/${decision}`;
    const { text } = await coordinator.get(path);
    const [, detailsHash] = text.match(/name="detailsHash" value="(.+?)"/);
    return (fields) => coordinator.post(path, { detailsHash, ...fields });
  };

  const submitDecision = async (rider, decision, fields) =>
    (await openDecision(rider, decision))(fields);

  return { ...coordinator, openDecision, submitDecision };
};

export const createDesk = (server, hospital = server.hospital) =>
  createStaffMember(server, {
    name: "Test Desk",
    networkId: hospital.networkId,
    hospitalId: hospital.id,
  });

/** The receipt form's fields with every line of the center's view of `order` accepted. */
export const getReceiptFields = (order) => ({
  batchCode: order.batch.code,
  ...Object.fromEntries(
    order.lines.flatMap((line, lineIndex) => [
      [`lines.${lineIndex}.receivedCount`, line.quantity],
      [`lines.${lineIndex}.outcome`, "accepted"],
    ]),
  ),
});

/** Returns the order numbers of the rows in `html` whose ids start with `idPrefix`, in page order. */
export const listOrderNumbers = (html, idPrefix) =>
  Array.from(
    html.matchAll(new RegExp(`id="${idPrefix}-(\\d+)"`, "g")),
    ([, orderNumber]) => Number(orderNumber),
  );
