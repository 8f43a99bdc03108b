import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@labpalam/rules";
import { countRows } from "../../support/countRows.js";
import { CENTER_POINT, moveNorth } from "../../support/testData.js";
import { startScenario } from "../../support/testServer.js";

const NEAR_POINT = moveNorth(CENTER_POINT, 100);
const OTHER_NEAR_POINT = moveNorth(CENTER_POINT, 200);
const DISTANT_POINT = moveNorth(CENTER_POINT, 8000);

/** The rider's last fix is at CENTER_POINT. Offsets are from the server's time, 10 s after that fix. */
const startTracking = async (t) => {
  const { server, rider } = await startScenario(t);
  const sendFix = (fix, { atOffsetMs = 0, sentOffsetMs = 0 } = {}) => {
    server.clock.jump(10 * SECOND_MS);
    return rider.post("/rider/pings", {
      sentAt: server.clock.getIsoTime(sentOffsetMs),
      fixes: [{ ...fix, at: server.clock.getIsoTime(atOffsetMs) }],
    });
  };
  const getRider = async () => (await rider.get("/me")).rider;
  return { server, rider, sendFix, getRider };
};

test("a fix's age is measured on the phone, whatever its clock says", async (t) => {
  const { server, sendFix, getRider } = await startTracking(t);
  await sendFix(NEAR_POINT, {
    sentOffsetMs: -5 * HOUR_MS,
    atOffsetMs: -5 * HOUR_MS - 3 * SECOND_MS,
  });
  assert.equal(
    (await getRider()).lastFixAt,
    server.clock.getIsoTime(-3 * SECOND_MS),
  );
});

for (const [description, fix, offsets] of [
  ["an older fix sent late", NEAR_POINT, { atOffsetMs: -20 * SECOND_MS }],
  [
    "an older fix whose request was delayed",
    NEAR_POINT,
    { atOffsetMs: -20 * SECOND_MS, sentOffsetMs: -20 * SECOND_MS },
  ],
  ["a future-dated fix", NEAR_POINT, { atOffsetMs: HOUR_MS }],
  ["a null-island fix", { lat: 0, lng: 0 }],
  ["a fix accurate to 20 km", { ...NEAR_POINT, accuracy: 20_000 }],
  ["an unconfirmed jump of 8 km", DISTANT_POINT],
]) {
  test(`${description} is dropped and does not block the next good fix`, async (t) => {
    const { sendFix, getRider } = await startTracking(t);
    await sendFix(fix, offsets);
    assert.equal((await getRider()).lastLat, CENTER_POINT.lat);
    await sendFix(OTHER_NEAR_POINT);
    assert.equal((await getRider()).lastLat, OTHER_NEAR_POINT.lat);
  });
}

test("a jump is believed when the next fix agrees", async (t) => {
  const { sendFix, getRider } = await startTracking(t);
  await sendFix(DISTANT_POINT);
  await sendFix(DISTANT_POINT);
  assert.equal((await getRider()).lastLat, DISTANT_POINT.lat);
});

test("a distant fix after more than a minute is no jump", async (t) => {
  const { server, sendFix, getRider } = await startTracking(t);
  server.clock.jump(MINUTE_MS);
  await sendFix(DISTANT_POINT);
  assert.equal((await getRider()).lastLat, DISTANT_POINT.lat);
});

test("the newest fix of an unordered ping wins", async (t) => {
  const { server, rider, getRider } = await startTracking(t);
  server.clock.jump(MINUTE_MS);
  const sentAt = server.clock.getIsoTime();
  await rider.post("/rider/pings", {
    sentAt,
    fixes: [
      { ...NEAR_POINT, at: sentAt },
      { ...OTHER_NEAR_POINT, at: server.clock.getIsoTime(-SECOND_MS) },
    ],
  });
  assert.equal((await getRider()).lastLat, NEAR_POINT.lat);
});

test("off duty, nothing is stored and the reply says so", async (t) => {
  const { server, rider, sendFix } = await startTracking(t);
  await rider.put("/rider/duty", { onDuty: false });
  assert.equal((await sendFix(NEAR_POINT)).onDuty, false);
  assert.equal(countRows(server, "locationPings"), 1);
});

test("pings are purged once they are 30 days old", async (t) => {
  const { server, sendFix } = await startTracking(t);
  await sendFix(NEAR_POINT);
  server.clock.jump(30 * DAY_MS - SECOND_MS);
  assert.equal(countRows(server, "locationPings"), 1);
});

test("erasure of a deleted rider's pings continues through a large table after a restart", async (t) => {
  const { server, rider } = await startTracking(t);
  server.database
    .prepare(
      `
      WITH RECURSIVE ages (ageMs) AS (SELECT 1 UNION ALL SELECT ageMs + 1 FROM ages WHERE ageMs < 120000)
      INSERT INTO locationPings SELECT ? - ageMs, 1 + ageMs % 2, NULL, 0, 0 FROM ages`,
    )
    .run(server.clock.now());
  await rider.delete("/me");
  await server.restart();
  await server.clock.advance(2 * SECOND_MS);
  const pingCounts = server.database
    .prepare("SELECT riderNumber, count(*) FROM locationPings GROUP BY 1")
    .raw()
    .all();
  assert.deepEqual(pingCounts, [[2, 60_000]]);
});

test("a phone clock set back a minute is believed when the next ping agrees", async (t) => {
  const { sendFix, getRider } = await startTracking(t);
  const offsets = { atOffsetMs: -MINUTE_MS, sentOffsetMs: -MINUTE_MS };
  await sendFix(NEAR_POINT, offsets);
  await sendFix(OTHER_NEAR_POINT, offsets);
  assert.equal((await getRider()).lastLat, OTHER_NEAR_POINT.lat);
});
