import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { toOsmElements } from "../../../dev/roads/drawnRoads.js";
import { buildRoadMap } from "../../../server/routing/graph/roadMapBuilder.js";
import { collectRoadNetwork } from "../../../server/routing/import/roadNetwork.js";
import {
  createPoint,
  createRoad,
  createTestRouting,
} from "../../support/routing.js";

const WEST = createPoint(-100, 0);
const EAST = createPoint(1100, 0);
const SHORTCUT_MIDDLE_NODE_ID = 2;

/** The directions in which `vehicle` takes a 1 km eastward shortcut instead of a 3 km detour. */
const listShortcutDirections = async ({
  tags,
  vehicle = "motorbike",
  transformNode = (node) => node,
}) => {
  const roads = [
    createRoad("0,0 500,0 1000,0", tags),
    createRoad("-200,0 0,0 0,1000 1000,1000 1000,0 1200,0"),
  ];
  const elements = toOsmElements(roads).flatMap((element) =>
    element.type === "node" && element.id === SHORTCUT_MIDDLE_NODE_ID
      ? transformNode(element)
      : element,
  );
  const network = await collectRoadNetwork((visitElement) =>
    elements.forEach(visitElement),
  );
  const routing = createTestRouting({ roadMap: buildRoadMap(network) });
  const trips = {
    east: { from: WEST, to: EAST },
    west: { from: EAST, to: WEST },
  };
  return Object.keys(trips).filter((direction) => {
    const route = routing.findRoute({ ...trips[direction], vehicle });
    assert.equal(route.approximate, false);
    return route.meters < 2000;
  });
};

const describeDirections = (directions) =>
  directions.join(" and ") || "neither way";

describe("way tags", () => {
  for (const [tags, vehicle, expected] of [
    [{}, "motorbike", ["east", "west"]],
    [{ oneway: "yes" }, "motorbike", ["east"]],
    [{ oneway: "-1" }, "motorbike", ["west"]],
    [{ oneway: "reversible" }, "car", []],
    [
      { oneway: "yes", "oneway:motorcycle": "no" },
      "motorbike",
      ["east", "west"],
    ],
    [{ oneway: "yes", "oneway:motorcycle": "no" }, "car", ["east"]],
    [{ junction: "roundabout" }, "van", ["east"]],
    [{ highway: "motorway" }, "car", ["east"]],
    [{ highway: "motorway", oneway: "no" }, "van", ["east", "west"]],
    [{ highway: "motorway" }, "three_wheeler", []],
    [{ highway: "motorway", motor_vehicle: "designated" }, "motorbike", []],
    [{ highway: "motorway_link" }, "motorbike", []],
    [{ highway: "trunk", motorroad: "yes" }, "three_wheeler", []],
    [{ highway: "footway" }, "motorbike", []],
    [{ highway: "construction" }, "car", []],
    [{ highway: "service", area: "yes" }, "car", []],
    [{ access: "private" }, "motorbike", []],
    [{ access: "destination" }, "motorbike", ["east", "west"]],
    [{ access: "no", motor_vehicle: "yes" }, "car", ["east", "west"]],
    [{ motor_vehicle: "agricultural;delivery" }, "van", ["east", "west"]],
    [{ motorcar: "no" }, "van", []],
    [{ motorcar: "no" }, "motorbike", ["east", "west"]],
  ]) {
    test(`a ${vehicle} drives ${JSON.stringify(tags)} ${describeDirections(expected)}`, async () => {
      assert.deepEqual(
        await listShortcutDirections({ tags, vehicle }),
        expected,
      );
    });
  }
});

describe("node tags", () => {
  for (const [tags, expected] of [
    [{ barrier: "bollard" }, []],
    [{ barrier: "gate", access: "private" }, []],
    [{ barrier: "gate" }, ["east", "west"]],
    [{ barrier: "toll_booth" }, ["east", "west"]],
  ]) {
    test(`a route passes ${JSON.stringify(tags)} ${describeDirections(expected)}`, async () => {
      assert.deepEqual(
        await listShortcutDirections({
          transformNode: (node) => ({ ...node, tags }),
        }),
        expected,
      );
    });
  }
});

test("a way is cut where the extract lacks one of its nodes", async () => {
  assert.deepEqual(
    await listShortcutDirections({ transformNode: () => [] }),
    [],
  );
});
