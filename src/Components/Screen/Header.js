import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** action is an IconButton for the right side. children extend the header, with rounded lower corners. */
export const Header = ({ title, action, children }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View
      style={[
        styles.header,
        children && styles.rounded,
        { paddingTop: useSafeAreaInsets().top },
      ]}
    >
      <View style={styles.bar}>
        <IconButton
          icon="chevron-left"
          size={30}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <AppText
          variant="header"
          color="onHeader"
          isHeading
          isCentered
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
      {children && <View style={styles.extension}>{children}</View>}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius, sizes }) => ({
  header: { backgroundColor: colors.header },
  rounded: {
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
  extension: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
