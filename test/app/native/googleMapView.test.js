import { fireEvent, render, screen } from "@testing-library/react-native";
import GoogleMapView from "../../../src/device/map/GoogleMapView.js";

const OUTLINE = [
  [79, 6],
  [81, 6],
  [81, 8],
  [79, 6],
];
const HOLE = [
  [80.5, 6.5],
  [80.8, 6.5],
  [80.8, 7],
  [80.5, 6.5],
];

const getProps = (type) => screen.root.findByType(type).props;

test("a GeoJSON polygon is drawn with its hole", () => {
  const polygon = { type: "Polygon", coordinates: [OUTLINE, HOLE] };
  render(
    <GoogleMapView
      accessibilityLabel="Map"
      polygons={[{ id: "area", polygon }]}
    />,
  );

  const { coordinates, holes } = getProps("Polygon");
  expect(coordinates[0]).toEqual({ latitude: 6, longitude: 79 });
  expect(holes.map((hole) => hole[0])).toEqual([
    { latitude: 6.5, longitude: 80.5 },
  ]);
});

test.each(["press", "poiClick"])(
  "a %s event reports its point",
  (eventName) => {
    const onPress = jest.fn();
    render(<GoogleMapView accessibilityLabel="Map" onPress={onPress} />);

    fireEvent(screen.getByLabelText("Map"), eventName, {
      nativeEvent: { coordinate: { latitude: 6.9, longitude: 79.86 } },
    });

    expect(onPress).toHaveBeenCalledWith({ lat: 6.9, lng: 79.86 });
  },
);
