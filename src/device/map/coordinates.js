// Conversions between the app's points and bounds and react-native-maps' coordinates and regions.

export function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function convertToPoint({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}

export function convertToRegion({ south, west, north, east }) {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertToBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}) {
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}
