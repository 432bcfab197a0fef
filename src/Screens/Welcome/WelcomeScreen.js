import { makeStyles, useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppButton } from '../../Components/AppButton';
import { AppIcon } from '../../Components/AppIcon';
import { AppText } from '../../Components/AppText';
import { BluebonnetMark } from '../../Components/BluebonnetMark';
import { IconButton } from '../../Components/IconButton';
import { Column, Row } from '../../Components/Layout';
import { Touchable } from '../../Components/Touchable';
import { saveLanguage } from '../../Controllers/language';
import { ROUTES } from '../../Navigation/routes';

const HIGHLIGHTS = [
  { icon: 'check-circle-outline', textKey: 'welcome.status' },
  { icon: 'camera-outline', textKey: 'welcome.documents' },
  { icon: 'bell-outline', textKey: 'welcome.reminders' },
];

export const WelcomeScreen = ({ navigation }) => {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const { spacing } = useTheme().theme;
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Row gap="xs" style={styles.topBar}>
          <IconButton
            icon="help-circle-outline"
            label={t('welcome.help')}
            onPress={() => navigation.navigate(ROUTES.Help)}
          />
          <Touchable
            style={styles.language}
            onPress={() => saveLanguage(i18n.language === 'en' ? 'es' : 'en')}
          >
            <AppIcon name="web" color="onHeader" size={18} />
            <AppText variant="label" color="onHeader">
              {t('welcome.otherLanguage')}
            </AppText>
          </Touchable>
        </Row>
        <Column gap="md" style={styles.introduction}>
          <BluebonnetMark size={112} />
          <AppText
            variant="display"
            color="onHeader"
            isHeading
            style={styles.appName}
          >
            {t('welcome.appName')}
          </AppText>
          <AppText color="onHeaderMuted">{t('welcome.tagline')}</AppText>
          <Column gap="md" style={styles.highlights}>
            {HIGHLIGHTS.map(({ icon, textKey }) => (
              <Row key={textKey}>
                <AppIcon name={icon} color="onHeaderMuted" size={22} />
                <AppText color="onHeader">{t(textKey)}</AppText>
              </Row>
            ))}
          </Column>
        </Column>
        <Column
          gap="md"
          style={[
            styles.actions,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <AppButton
            title={t('welcome.signIn')}
            onPress={() => navigation.navigate(ROUTES.SignIn)}
          />
          <AppButton
            title={t('welcome.createAccount')}
            variant="outline"
            onPress={() => navigation.navigate(ROUTES.CreateAccount)}
          />
          <AppButton
            title={t('helpOptions.office')}
            icon="map-marker-outline"
            variant="text"
            onPress={() => navigation.navigate(ROUTES.Offices)}
          />
        </Column>
      </ScrollView>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius, typography }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1 },
  topBar: {
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  language: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.onHeaderMuted,
  },
  introduction: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  // Narrow enough to put each word of the name on its own line.
  appName: { width: typography.display.fontSize * 7 },
  highlights: { marginTop: spacing.sm },
  actions: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
}));
