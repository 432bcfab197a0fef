import { useTheme } from '@rneui/themed';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Touchable } from '../../src/Components/Touchable';
import { createDeviceError } from '../../src/Utils/deviceErrors';

const AUSTIN_POSITION = { lat: 30.267153, lng: -97.743061 };
const STREETS_PATH =
  'M0 14H100M0 33H100M0 52H100M0 70H100M0 88H100M13 0V100M37 0V100M62 0V100M86 0V100M0 96L100 6';
const RIVER_PATH = 'M0 58C20 50 30 72 52 66S80 76 100 82';
const PIN_PATH =
  'M12 2a7 7 0 0 0-7 7c0 5.3 7 13 7 13s7-7.7 7-13a7 7 0 0 0-7-7zm0 4.5a2.5 2.5 0 1 1 0 5 2.5 2.5 0 0 1 0-5z';

/** Returns the offsets of a position from the region's left and top edges, as percentages. */
const projectPosition = ({ lat, lng }, region) => ({
  x: 50 + (100 * (lng - region.longitude)) / region.longitudeDelta,
  y: 50 - (100 * (lat - region.latitude)) / region.latitudeDelta,
});

const SchematicMap = ({ initialRegion, pins, onLoad, onPinPress }) => {
  const { colors } = useTheme().theme;
  useEffect(() => {
    onLoad();
  }, [onLoad]);
  const visiblePins = pins
    .map(pin => ({ ...pin, ...projectPosition(pin, initialRegion) }))
    .filter(({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 100);
  return (
    <View style={[styles.map, { backgroundColor: colors.divider }]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="xMidYMid slice"
        fill="none"
      >
        <Path d={RIVER_PATH} stroke={colors.primaryTint} strokeWidth={5} />
        <Path d={STREETS_PATH} stroke={colors.card} strokeWidth={1.2} />
      </Svg>
      {/* Reversed, so that the nearest office is on top. */}
      {visiblePins.reverse().map(({ id, label, color, x, y }) => (
        <Touchable
          key={id}
          aria-label={label}
          style={[styles.pin, { left: `${x}%`, top: `${y}%` }]}
          onPress={() => onPinPress(id)}
        >
          <Svg aria-hidden width={48} height={48} viewBox="0 0 24 24">
            <Path d={PIN_PATH} fill={color} fillRule="evenodd" />
          </Svg>
        </Touchable>
      ))}
    </View>
  );
};

const UnresponsiveMap = () => null;

const MAP_VIEWS = { ok: SchematicMap, noKey: null, timeout: UnresponsiveMap };

/**
 * `fake.location` in store is an error code that getPosition rejects with; without it the phone is in
 * Austin. `fake.map`, read at launch, is `noKey` or `timeout`.
 */
export const createFakeMapServices = store => ({
  location: {
    getPosition: async () => {
      const errorCode = store.getItem('fake.location');
      if (errorCode) {
        throw createDeviceError(errorCode);
      }
      return AUSTIN_POSITION;
    },
  },
  MapView: MAP_VIEWS[store.getItem('fake.map') ?? 'ok'],
});

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  pin: { position: 'absolute', marginLeft: -24, marginTop: -44 },
});
