import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';

/** Children in a column. gap is a key of theme.spacing. */
export const Column = ({ gap, isCentered, isFlexible, style, ...props }) => {
  const { theme } = useTheme();
  return (
    <View
      style={[
        theme.tokenStyles.column[gap],
        isCentered && styles.centered,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
};

/** Children in a row. With isSpread they move to its ends, and wrap when they do not fit. */
export const Row = ({
  gap = 'md',
  isSpread,
  isWrapping,
  isTopAligned,
  style,
  ...props
}) => {
  const { theme } = useTheme();
  const wraps = isSpread || isWrapping;
  return (
    <View
      style={[
        styles.row,
        theme.tokenStyles.row[gap],
        wraps && styles.wrapping,
        isSpread && styles.spread,
        isTopAligned && styles.topAligned,
        style,
      ]}
      {...props}
    />
  );
};

/** Children of equal width side by side, or stacked when text is large. */
export const EqualColumns = ({ gap = 'md', children }) => {
  const { theme } = useTheme();
  if (theme.isLargeText) {
    return <Column gap={gap}>{children}</Column>;
  }
  return (
    <Row gap={gap} isTopAligned>
      {[children].flat().map(
        (child, index) =>
          child && (
            <Column key={index} isFlexible>
              {child}
            </Column>
          ),
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  topAligned: { alignItems: 'flex-start' },
});
