import { makeStyles, useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../../Components/AppText';
import { Card } from '../../../Components/Card';
import { IconCircle } from '../../../Components/IconCircle';

/** A blank page that holds the PDF's space while it downloads. */
export const LetterProgress = () => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('letter.opening')}
      style={styles.page}
    >
      {useReducedMotion() ? (
        <IconCircle icon="file-document-outline" />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      )}
      <AppText color="secondaryText" isCentered>
        {t('letter.opening')}
      </AppText>
    </Card>
  );
};

const useStyles = makeStyles(() => ({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
}));
