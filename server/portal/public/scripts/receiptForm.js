// Not Enter: a scanner that ends each code with CR LF would save a receipt, which is final.
const SUBMIT_KEY = "F2";

const bag = document.getElementById("bag");

const hasUnsavedInput = () =>
  bag.querySelector(
    "[value=scanned], [name$=outcome]:checked:not([value=accepted])",
  ) !== null;

/** Preselects the outcome that a changed count implies. The server still checks the result. */
const applyCount = (line) => {
  const findInput = (selector) => line.querySelector(`input${selector}`);
  const missingCount =
    Number(line.dataset.quantity) -
    findInput("[name$=receivedCount]").valueAsNumber;
  const hasOtherReason = findInput(
    "[name$=reason]:checked:not([value=missing])",
  );
  if (hasOtherReason) return;
  if (missingCount > 0) {
    findInput("[value=rejected]").checked = true;
    findInput("[value=missing]").checked = true;
    findInput("[name$=rejectedCount]").value = missingCount;
    return;
  }
  if (findInput("[value=missing]").checked) {
    findInput("[value=missing]").checked = false;
    findInput("[value=accepted]").checked = true;
  }
  if (missingCount < 0) findInput("[value=accepted_with_note]").checked = true;
};

bag.addEventListener("input", ({ target }) => {
  if (target.matches("[name$=receivedCount]"))
    applyCount(target.closest(".receipt-line"));
});

bag.addEventListener("click", (event) => {
  const closeButton = event.target.closest("[data-close]");
  if (!closeButton) return;
  if (hasUnsavedInput() && !window.confirm(closeButton.dataset.close)) return;
  bag.replaceChildren();
  document.getElementById("notice").replaceChildren();
});

bag.addEventListener("htmx:after:settle", ({ target }) => {
  if (target === bag)
    bag.querySelector(".field-error")?.scrollIntoView({ block: "nearest" });
});

document.addEventListener("keydown", (event) => {
  if (event.key === SUBMIT_KEY && !event.repeat)
    document.getElementById("receipt")?.requestSubmit();
});

window.addEventListener("beforeunload", (event) => {
  if (hasUnsavedInput()) event.preventDefault();
});
