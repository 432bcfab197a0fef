import { makeStyles, useTheme } from '@rneui/themed';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../Hooks/useAnnouncement';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Layout';

const MIN_WIDTH_FOR_ALL_LABELS = 360;

/** The numbered steps of a flow, for Screen's `subheader`. */
export const Stepper = ({ steps, currentIndex }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isLargeText } = useTheme().theme;
  const showsAllLabels =
    useWindowDimensions().width >= MIN_WIDTH_FOR_ALL_LABELS && !isLargeText;
  const description = t('common.stepProgress', {
    number: currentIndex + 1,
    total: steps.length,
    name: steps[currentIndex],
  });
  useAnnouncement(description);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.container}
    >
      {steps.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && <View style={styles.connector} />}
          <Row gap="xs" style={index === currentIndex && styles.currentStep}>
            <View
              style={[
                styles.circle,
                index <= currentIndex && styles.reachedCircle,
              ]}
            >
              {index < currentIndex ? (
                <AppIcon name="check" color="onPrimary" size={16} />
              ) : (
                <AppText
                  variant="badge"
                  color={index === currentIndex ? 'onPrimary' : 'secondaryText'}
                >
                  {index + 1}
                </AppText>
              )}
            </View>
            {(showsAllLabels || index === currentIndex) && (
              <AppText variant={index === currentIndex ? 'label' : 'secondary'}>
                {step}
              </AppText>
            )}
          </Row>
        </Fragment>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  connector: { flex: 1, height: 2, backgroundColor: colors.divider },
  currentStep: { flexShrink: 1 },
  circle: {
    width: 26,
    height: 26,
    marginRight: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  reachedCircle: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
}));
