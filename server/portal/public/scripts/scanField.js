// A USB scanner is a keyboard: it types a code into the focused element, then presses Enter.

const scanForm = document.getElementById("scan-form");
const scanInput = document.getElementById("scan-code");
const notice = document.getElementById("notice");

const isTextInput = (element) => element.matches("input:not([type=radio])");
const focusScanInput = () => scanInput.focus({ preventScroll: true });

// Space is excluded, because it activates the focused button or radio.
const isCodeCharacter = (event) =>
  /^\S$/.test(event.key) && !event.ctrlKey && !event.metaKey && !event.altKey;

document.addEventListener("keydown", (event) => {
  if (isCodeCharacter(event) && !isTextInput(event.target)) focusScanInput();
  // A scan that lands in another field must not submit the receipt.
  if (event.key === "Enter" && event.target.matches("#receipt input")) {
    event.preventDefault();
    focusScanInput();
  }
});

// Only for a mouse: after a touch, focus would raise a tablet's on-screen keyboard.
document.addEventListener("click", (event) => {
  const isSelectingText = document.getSelection().type === "Range";
  if (
    event.pointerType === "mouse" &&
    !isTextInput(document.activeElement) &&
    !isSelectingText
  )
    focusScanInput();
});

document.addEventListener("saved", focusScanInput);

// htmx has read the form by now, so the field is free for the next scan before the reply arrives.
scanForm.addEventListener("htmx:config:request", (event) => {
  if (scanInput.value.trim() === "") event.preventDefault();
  scanInput.value = "";
});

// On a short screen the scanner card scrolls away, and a refused scan must not go unseen.
new MutationObserver(() =>
  notice.firstElementChild?.scrollIntoView({ block: "nearest" }),
).observe(notice, { childList: true });
