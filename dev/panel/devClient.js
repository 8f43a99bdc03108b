import { config } from "../standIns/config.js";

export const getDevUrl = (path) => `${config.apiUrl}/dev${path}`;

// fetch keeps working while the phone is offline: that control cuts only XMLHttpRequest and the socket.
export const fetchDevJson = async (path, options) => {
  const response = await fetch(getDevUrl(path), options);
  const body = await response.json();
  if (!response.ok) throw new Error(body.error.message);
  return body;
};

export const postDevJson = (path, body = {}) =>
  fetchDevJson(path, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
