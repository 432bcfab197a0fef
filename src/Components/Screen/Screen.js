import { makeStyles, useTheme } from '@rneui/themed';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from './Header';
import { useRefreshControl } from './useRefreshControl';

// Leaves room for a field's error between the focused field and the footer.
const FOCUSED_FIELD_CLEARANCE = 56;

/**
 * The frame of a screen: header, scrolling content, and a footer that stays above the keyboard.
 *
 * @param {object} props
 * @param {React.ReactNode} [props.action] An IconButton at the right of the header.
 * @param {React.ReactNode} [props.headerContent] Extends the header.
 * @param {React.ReactNode} [props.subheader] Fixed below the header, such as a Stepper.
 * @param {React.ReactNode} [props.footer] The primary action.
 * @param {boolean} [props.hasForm] Scrolls the focused field into view.
 * @param {boolean} [props.isScrollable] False when children scroll themselves, such as a PagedList.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 */
export const Screen = ({
  title,
  action,
  headerContent,
  subheader,
  footer,
  hasForm,
  isScrollable = true,
  onRefresh,
  children,
}) => {
  const styles = useStyles();
  const { spacing } = useTheme().theme;
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollProps = {
    contentContainerStyle: [
      styles.content,
      hasForm && styles.formContent,
      !footer && { paddingBottom: insets.bottom + spacing.lg },
    ],
    keyboardShouldPersistTaps: 'handled',
    refreshControl: useRefreshControl(onRefresh),
  };
  const scrollView = hasForm ? (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
      {...scrollProps}
    >
      {children}
    </KeyboardAwareScrollView>
  ) : (
    <ScrollView {...scrollProps}>{children}</ScrollView>
  );
  return (
    <View style={styles.screen}>
      <Header title={title} action={action}>
        {headerContent}
      </Header>
      {subheader}
      {isScrollable ? (
        scrollView
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          enabled={Boolean(hasForm)}
          offset={{ opened: insets.bottom }}
        >
          <View
            onLayout={event =>
              setFooterHeight(event.nativeEvent.layout.height - insets.bottom)
            }
            style={[
              styles.footer,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  formContent: { gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
