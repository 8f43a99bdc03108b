/** Each name is in its own language, so it stays readable whichever language is active. */
export const LANGUAGE_OPTIONS = [
  { value: "en", label: "English" },
  { value: "si", label: "සිංහල" },
  { value: "ta", label: "தமிழ்" },
];
