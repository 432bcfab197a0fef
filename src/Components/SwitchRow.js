import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { ListRow } from './ListRow';

/** A ListRow that is one switch, so the whole row is the touch target. */
export const SwitchRow = ({ isOn, onChange, ...props }) => {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  );
};

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    width: 52,
    height: 32,
    padding: 4,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.fieldBorder,
  },
  trackOn: {
    padding: 2,
    alignItems: 'flex-end',
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  thumb: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  thumbOn: { width: 24, height: 24, backgroundColor: colors.onPrimary },
}));
