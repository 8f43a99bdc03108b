const dialog = document.getElementById("dialog");

dialog.addEventListener("htmx:after:settle", () => {
  if (!dialog.open) dialog.showModal();
});

dialog.addEventListener("click", (event) => {
  if (event.target.closest("[data-close]")) dialog.close();
});

document.addEventListener("saved", () => dialog.close());
