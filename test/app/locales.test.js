import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES } from "@labpalam/rules";
import {
  createKeyUsageCheck,
  listPortalKeys,
  listRequestedKeys,
  loadTexts,
  removePluralSuffix,
} from "../support/localeKeys.js";

const SCRIPTS = { si: "Sinhala", ta: "Tamil" };

const englishTexts = loadTexts("en");
const englishKeys = [...englishTexts.keys()];

const listPlaceholders = (text) =>
  [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();

for (const language of LANGUAGES.filter((code) => code !== "en")) {
  const texts = loadTexts(language);

  test(`${language} has a text for every English key`, () => {
    assert.deepEqual(
      englishKeys.filter((key) => !texts.get(key)),
      [],
    );
  });

  test(`${language} has no key that English lacks`, () => {
    assert.deepEqual(
      [...texts.keys()].filter((key) => !englishTexts.has(key)),
      [],
    );
  });

  // A stray mark from another Indic script is hard to see in a file, and draws as a dotted circle.
  test(`${language} has no character of another script`, () => {
    const foreignCharacter = new RegExp(
      `[^\\p{sc=${SCRIPTS[language]}}\\p{sc=Latin}\\p{sc=Common}\\p{sc=Inherited}]`,
      "u",
    );
    assert.deepEqual(
      [...texts.keys()].filter((key) => foreignCharacter.test(texts.get(key))),
      [],
    );
  });

  test(`${language} uses the same placeholders as English`, () => {
    const mismatchedKeys = englishKeys.filter(
      (key) =>
        texts.has(key) &&
        listPlaceholders(texts.get(key)) !==
          listPlaceholders(englishTexts.get(key)),
    );
    assert.deepEqual(mismatchedKeys, []);
  });
}

test("every key that the source requests exists", () => {
  const definedKeys = new Set(
    [...englishKeys, ...listPortalKeys()].map(removePluralSuffix),
  );
  assert.deepEqual(
    listRequestedKeys().filter((key) => !definedKeys.has(key)),
    [],
  );
});

test("every key is used by the source", () => {
  const isKeyUsed = createKeyUsageCheck();
  assert.deepEqual(
    englishKeys.filter((key) => !isKeyUsed(removePluralSuffix(key))),
    [],
  );
});
