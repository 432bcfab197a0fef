import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../../Components/AppIcon';
import { AppText } from '../../../Components/AppText';
import { Card } from '../../../Components/Card';
import { Column } from '../../../Components/Layout';
import { buildTimeline } from '../receiptContent';

const MARKERS = {
  done: { name: 'check-circle', color: 'success' },
  pending: { name: 'circle-outline', color: 'fieldBorder' },
  failed: { name: 'close-circle', color: 'error' },
};

export const Timeline = ({ submission }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const steps = buildTimeline(submission);
  return (
    <Card>
      <View role="list">
        {steps.map(({ title, state, detail }, index) => {
          const isLast = index === steps.length - 1;
          const spokenDetail =
            state === 'pending' ? t('receipt.steps.notYet') : detail;
          return (
            <View
              key={title}
              accessible
              role="listitem"
              aria-label={[title, spokenDetail].filter(Boolean).join(': ')}
              style={styles.step}
            >
              <Column isCentered>
                <AppIcon {...MARKERS[state]} textVariant="bodyStrong" />
                {!isLast && <View style={styles.connector} />}
              </Column>
              <Column isFlexible style={!isLast && styles.spaced}>
                <AppText variant="bodyStrong">{title}</AppText>
                {Boolean(detail) && (
                  <AppText variant="secondary" color="secondaryText">
                    {detail}
                  </AppText>
                )}
              </Column>
            </View>
          );
        })}
      </View>
    </Card>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  spaced: { paddingBottom: spacing.lg },
}));
