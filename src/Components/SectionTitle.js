import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { AppText } from './AppText';

export const SectionTitle = ({ children }) => {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <AppText variant="bodyStrong" isHeading>
        {children}
      </AppText>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  container: {
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
  },
}));
