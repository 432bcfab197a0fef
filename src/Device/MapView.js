import { StyleSheet } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

/**
 * Draws pins on a Google map that fills its parent. The library has no error event: a map that fails
 * to load never calls onLoad.
 *
 * @param {object} props
 * @param {import('react-native-maps').Region} props.initialRegion
 * @param {{id: string, lat: number, lng: number, label: string, color: string}[]} props.pins
 * @param {(id: string) => void} props.onPinPress
 */
const GoogleMapView = ({ initialRegion, pins, onLoad, onPinPress }) => (
  <NativeMapView
    provider={PROVIDER_GOOGLE}
    style={StyleSheet.absoluteFill}
    initialRegion={initialRegion}
    toolbarEnabled={false}
    rotateEnabled={false}
    pitchEnabled={false}
    onMapLoaded={() => onLoad()}
  >
    {pins.map(({ id, lat, lng, label, color }) => (
      <Marker
        key={id}
        coordinate={{ latitude: lat, longitude: lng }}
        title={label}
        pinColor={color}
        onPress={() => onPinPress(id)}
      />
    ))}
  </NativeMapView>
);

/** Null in a build without a key, where mounting the native view would crash the app. */
export const MapView = process.env.GOOGLE_MAPS_API_KEY ? GoogleMapView : null;
