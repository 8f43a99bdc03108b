import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { i18n } from "../../src/services/i18n.js";
import { syncServerClock } from "../../src/services/serverClock.js";
import {
  parseCoordinate,
  splitCoordinatePair,
} from "../../src/utils/coordinateText.js";
import {
  formatDate,
  formatDateTime,
  formatMonth,
  formatRecentTime,
  formatWeekday,
} from "../../src/utils/formatDate.js";
import {
  formatDistance,
  formatDuration,
  formatPercent,
  formatRating,
} from "../../src/utils/formatNumber.js";
import { formatPhone } from "../../src/utils/formatPhone.js";

process.env.TZ = "Pacific/Auckland";

afterEach(() => i18n.changeLanguage("en"));

test("a time is shown in Colombo time, whatever the phone's zone", () => {
  assert.equal(formatDateTime("2027-01-31T18:45:00Z"), "1 Feb 2027, 00:15");
});

test("a calendar date is not shifted by the phone's zone", () => {
  assert.equal(
    `${formatWeekday("2027-01-04")} ${formatDate("2027-01-04")}`,
    "Mon 4 Jan 2027",
  );
});

test("today and yesterday follow the server's clock and Colombo's midnight", () => {
  syncServerClock("2025-03-10T19:00:00Z");
  const times = [
    "2025-03-10T18:30:00Z",
    "2025-03-10T18:29:00Z",
    "2025-03-09T18:29:00Z",
    "2024-12-31T10:00:00Z",
  ];
  assert.deepEqual(times.map(formatRecentTime), [
    "Today, 00:00",
    "Yesterday, 23:59",
    "9 Mar, 23:59",
    "31 Dec 2024, 15:30",
  ]);
});

test("Sinhala puts the year first", async () => {
  await i18n.changeLanguage("si");
  assert.equal(formatMonth("2027-01-04"), "2027 ජනවාරි");
});

test("Tamil dates keep Western digits", async () => {
  await i18n.changeLanguage("ta");
  assert.equal(formatDateTime("2027-05-04T04:30:00Z"), "4 மே 2027, 10:00");
});

test("a duration is rounded before it is split into hours and minutes", () => {
  assert.deepEqual([0, 12.4, 59.6, 95].map(formatDuration), [
    "0 min",
    "12 min",
    "1 h",
    "1 h 35 min",
  ]);
});

test("a distance is rounded before its unit is chosen", () => {
  assert.deepEqual([240.2, 999.6, 12_340].map(formatDistance), [
    "240 m",
    "1.0 km",
    "12.3 km",
  ]);
});

test("an absent figure is shown as a dash", () => {
  for (const formatFigure of [
    formatDuration,
    formatDistance,
    formatPercent,
    formatRating,
  ]) {
    assert.deepEqual([null, undefined, NaN].map(formatFigure), ["—", "—", "—"]);
  }
});

test("only Sri Lankan numbers are shown in national form", () => {
  assert.deepEqual(["+94771234567", "+442071838750"].map(formatPhone), [
    "077 123 4567",
    "+442071838750",
  ]);
});

test("a typed coordinate may use a decimal point or a decimal comma", () => {
  assert.deepEqual(
    [" 6.9271 ", "6,9271"].map(parseCoordinate),
    [6.9271, 6.9271],
  );
});

test("empty or malformed text is no coordinate, rather than zero", () => {
  assert.deepEqual(["", " ", "6.9.1", "north"].map(parseCoordinate), [
    null,
    null,
    null,
    null,
  ]);
});

test("a pasted coordinate pair is split, and a decimal comma is not", () => {
  assert.deepEqual(["6.9271, 79.8612", "6,9271"].map(splitCoordinatePair), [
    { lat: "6.9271", lng: "79.8612" },
    null,
  ]);
});
