import assert from "node:assert/strict";
import { test } from "node:test";
import { parseHospitalCsv } from "../../../server/admin/imports/hospitalCsv.js";

const EYE_HOSPITAL = {
  name: "Eye Hospital",
  lat: 6.91,
  lng: 79.86,
  tier: null,
  address: null,
};

for (const [description, text] of [
  ["an extra column", "osm_id,name,lat,lng\nway/1,Eye Hospital,6.91,79.86"],
  [
    "other heading spellings",
    "Longitude, Hospital Name ,LAT\n79.86,Eye Hospital,6.91",
  ],
  [
    "semicolons and decimal commas",
    "sep=;\nname;lat;lng\nEye Hospital;6,91;79,86",
  ],
  ["tabs", "name\tlat\tlng\nEye Hospital\t6.91\t79.86"],
  [
    "title rows and blank rows",
    "Hospitals, 2027\n\nname,lat,lng\n,,\nEye Hospital,6.91,79.86\n\n",
  ],
  ["mixed line endings", "name,lat,lng\r\nEye Hospital,6.91,79.86\n,,\r"],
  ["a repeated header", "name,lat,lng\nEye Hospital,6.91,79.86\nname,lat,lng"],
  [
    "padding and a non-breaking space",
    "name,lat,lng,,\n Eye\u00a0Hospital , 6.91° ,79.86,,",
  ],
  [
    "omitted optional cells",
    "name,lat,lng,tier,address\nEye Hospital,6.91,79.86",
  ],
]) {
  test(`a file with ${description} gives the same hospital`, () => {
    assert.deepEqual(parseHospitalCsv(text), [EYE_HOSPITAL]);
  });
}

test("a tier ignores case, and a quoted address keeps its comma", () => {
  assert.deepEqual(
    parseHospitalCsv(
      'name,lat,lng,tier,address\nEye Hospital,6.91,79.86,Main,"Deans Road, Colombo"',
    ),
    [{ ...EYE_HOSPITAL, tier: "main", address: "Deans Road, Colombo" }],
  );
});

test("a Sinhala name keeps its joiner", () => {
  const name = "ශ්\u200dරී ජයවර්ධනපුර රෝහල";
  assert.equal(
    parseHospitalCsv(`name,lat,lng\n${name},6.87,79.93`)[0].name,
    name,
  );
});

for (const [description, rows, messagePattern] of [
  ["an empty name", ",6.91,79.86", /Row 2: name is ""/],
  ["an empty coordinate", "Eye,,79.86", /Row 2: lat is ""/],
  ["degrees and minutes", "Eye,6°55'N,79.86", /Row 2: lat is "6°55'N"/],
  ["a lost decimal point", "Eye,691,79.86", /Row 2: .*out of range/],
  ["the position 0, 0", "Eye,0,0", /Row 2: .*not a real position/],
  ["an unknown tier", "Eye,6.91,79.86,teaching", /Row 2: tier is "teaching"/],
  [
    "an unquoted comma",
    "Eye,6.91,79.86,main,Deans Road, Colombo",
    /Row 2: "Colombo" is beyond/,
  ],
  [
    "an unclosed quote",
    '"Eye,6.91,79.86\nGeneral,6.92,79.87',
    /Row 2: Quoted field unterminated/,
  ],
  [
    "a duplicate name",
    "Eye,6.91,79.86\nEYE,6.92,79.87",
    /Row 3: duplicate name "EYE"\. Row 2/,
  ],
  [
    "each of two invalid rows",
    "Eye,x,79.86\n\nGeneral,6.92,y",
    /Row 2: lat.*\nRow 4: lng/,
  ],
  ["a header with no rows", "", /no rows/],
]) {
  test(`${description} is refused with its cause`, () => {
    assert.throws(
      () => parseHospitalCsv(`name,lat,lng,tier,address\n${rows}`),
      messagePattern,
    );
  });
}

test("a missing column is refused with the header that was found", () => {
  assert.throws(
    () => parseHospitalCsv("name,x,y\nEye,79.86,6.91"),
    /columns name, lat, lng.*"name,x,y"/,
  );
});

test("two columns for one field are refused", () => {
  assert.throws(
    () => parseHospitalCsv("name,lat,lng,latitude\nEye,6.91,79.86,7"),
    /more than one column holds lat/,
  );
});
