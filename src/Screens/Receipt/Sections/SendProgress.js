import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../Components/AppText';
import { Card } from '../../../Components/Card';
import { selectProgress } from '../../../Redux/queueSlice';

// The rest of the bar stands for the server's answer.
const MAX_PERCENT = 95;

export const SendProgress = ({ itemId }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const fraction = useSelector(state => selectProgress(state, itemId));
  const percent = Math.round(fraction * MAX_PERCENT);
  return (
    <Card>
      <AppText variant="bodyStrong">
        {t('receipt.progress', { percent })}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={t('submissions.status.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="secondary" color="secondaryText">
        {t('receipt.keepOpen')}
      </AppText>
    </Card>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  track: {
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  fill: {
    flex: 1,
    minWidth: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
