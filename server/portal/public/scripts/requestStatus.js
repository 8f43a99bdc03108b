const liveRegion = document.getElementById("live-region");
const errorTemplate = document.getElementById("error-notice");

/** frame.css shows a banner for the states "unreachable" and "signed-out". */
const setConnectionState = (state) => {
  document.documentElement.dataset.connection = state;
};

/** Without a `message`, the template's own text says that the server did not answer. */
const showError = (message) => {
  const notice = errorTemplate.content.cloneNode(true);
  if (message) notice.querySelector("span").textContent = message;
  const container =
    document.querySelector("dialog[open] .dialog-notice") ??
    document.getElementById("notice");
  container.replaceChildren(notice);
};

const hasContentType = (response, contentType) =>
  response?.headers.get("Content-Type")?.startsWith(contentType);

const reportFailure = ({ sourceElement, response, text }) => {
  const isPoll = sourceElement === liveRegion;
  if (response?.status === 401) setConnectionState("signed-out");
  else if (isPoll) setConnectionState("unreachable");
  if (!isPoll) showError(hasContentType(response, "text/plain") ? text : null);
};

// htmx swaps in any response. Only a form with field errors should be, and never a proxy's error page.
document.addEventListener("htmx:after:request", (event) => {
  const { response } = event.detail.ctx;
  const isFormWithErrors =
    response.status === 422 && hasContentType(response, "text/html");
  if (response.status < 400 || isFormWithErrors) {
    setConnectionState("connected");
    return;
  }
  event.preventDefault();
  reportFailure(event.detail.ctx);
});

document.addEventListener("htmx:error", (event) =>
  reportFailure(event.detail.ctx ?? {}),
);
