/**
 * A client of the public API. `request` resolves to `{status, headers, body}` for any status.
 * The other functions resolve to the body, and reject unless the status is 2xx.
 */
export const createApiClient = (serverUrl, token) => {
  const request = async (method, path, body, headers) => {
    const response = await fetch(`${serverUrl}/api${path}`, {
      method,
      headers: {
        "Content-Type": "application/json",
        // A pooled connection would outlive a server restart and fail the next request.
        Connection: "close",
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  };

  const createCall = (method) => async (path, body) => {
    const response = await request(method, path, body);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  };

  return {
    token,
    request,
    get: createCall("GET"),
    post: createCall("POST"),
    put: createCall("PUT"),
    patch: createCall("PATCH"),
    delete: createCall("DELETE"),
  };
};
