import assert from "node:assert/strict";
import { test } from "node:test";
import { loadDevRoads } from "../../../dev/roads/index.js";
import { decodePoints } from "../../support/routing.js";
import { CENTER_POINT, HOSPITAL_POINT } from "../../support/testData.js";
import { createPickedUpOrder } from "../../support/testOrders.js";
import { startScenario } from "../../support/testServer.js";

test("with a road map, a picked-up order carries a road route to the hospital", async (context) => {
  const { roadMap } = await loadDevRoads();

  const order = await createPickedUpOrder(
    await startScenario(context, { roadMap }),
  );

  const points = decodePoints(order.routePolyline);
  assert.equal(order.routeApproximate, false);
  assert.deepEqual([points[0], points.at(-1)], [CENTER_POINT, HOSPITAL_POINT]);
  assert.ok(points.length > 10);
});
