import { Platform } from 'react-native';
import { createDeviceError } from '../../Utils/deviceErrors';

const FRAMED_OFFICE_COUNT = 5;
const REGION_MARGIN_FACTOR = 1.5;
const MIN_REGION_DEGREES = 0.04;

// Two decimals are about 0.7 miles: enough to rank offices, and too coarse to identify a home.
const roundCoordinate = degrees => Number(degrees.toFixed(2));

/** Asks for the location permission, and resolves to the phone's position, rounded for sending. */
export const requestRoundedPosition = async ({ permissions, location }) => {
  if (!(await permissions.request('location'))) {
    throw createDeviceError('location_denied');
  }
  const { lat, lng } = await location.getPosition();
  return { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
};

const measureSpan = coordinates => {
  const minimum = Math.min(...coordinates);
  const maximum = Math.max(...coordinates);
  return [
    (minimum + maximum) / 2,
    Math.max((maximum - minimum) * REGION_MARGIN_FACTOR, MIN_REGION_DEGREES),
  ];
};

/** Returns the map region that frames origin and the first few of offices. */
export const getMapRegion = (origin, offices) => {
  const points = [origin, ...offices.slice(0, FRAMED_OFFICE_COUNT)];
  const [latitude, latitudeDelta] = measureSpan(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = measureSpan(points.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
};

/** Returns a link to the phone's maps app. It names the address, since an office's position may be its ZIP's. */
export const getDirectionsUrl = ({ address, zip }) => {
  const destination = encodeURIComponent(`${address} ${zip}`);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:0,0?q=${destination}`;
};

export const formatMiles = miles => miles.toFixed(miles < 100 ? 1 : 0);
