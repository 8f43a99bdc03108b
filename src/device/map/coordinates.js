// Conversions between the app's points and bounds and react-native-maps' coordinates and regions.

export const convertToCoordinate = ({ lat, lng }) => ({
  latitude: lat,
  longitude: lng,
});

export const convertToPoint = ({ latitude, longitude }) => ({
  lat: latitude,
  lng: longitude,
});

export const convertToRegion = ({ south, west, north, east }) => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

export const convertToBounds = ({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}) => ({
  south: latitude - latitudeDelta / 2,
  west: longitude - longitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
  east: longitude + longitudeDelta / 2,
});
