import { makeStyles, useTheme } from '@rneui/themed';
import { View } from 'react-native';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export const StatusChip = ({ icon, tone, label }) => {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppIcon name={icon} color={tone} size={15} />
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
};

const useStyles = makeStyles(({ spacing, radius }) => ({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
}));
