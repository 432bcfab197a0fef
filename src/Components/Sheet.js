import { makeStyles, useTheme } from '@rneui/themed';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSheetOverlay } from '../Context/SheetOverlayContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

/** A bottom sheet that is open while it is mounted. onClose must unmount it. */
export const Sheet = ({ title, onClose, children }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const sheetRef = useRef(null);
  const { overlay, registerSheet } = useSheetOverlay();
  useEffect(registerSheet, [registerSheet]);
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.show();
  }, []);
  return (
    <ActionSheet
      ref={sheetRef}
      onClose={() => onClose()}
      animated={!useReducedMotion()}
      overlayColor={colors.photoBackground}
      defaultOverlayOpacity={0.5}
      backdropProps={{ 'aria-hidden': true, focusable: false, tabIndex: -1 }}
      containerStyle={styles.sheet}
      ExtraOverlayComponent={overlay}
    >
      <Row style={styles.header}>
        <AppText variant="subtitle" isHeading style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('common.close')}
          onPress={() => onClose()}
        />
      </Row>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </ActionSheet>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
