/** Folds case, composition, joiners and spacing, which keyboards for the same script type differently. */
export const normalizeSearchText = (text) =>
  text
    .replace(/[\s\u200b-\u200d]/g, "")
    .normalize("NFC")
    .toLowerCase();

/** Returns `searchText` with one more line per term. A query has no line break, so it matches within one term. */
export const appendSearchTerms = (searchText, terms) =>
  searchText + terms.map((term) => `${normalizeSearchText(term)}\n`).join("");
