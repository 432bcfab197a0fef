import { createTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './colors';
import { buildTypography } from './typography';

const LARGE_TEXT_FONT_SCALE = 1.3;
const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

const createStylePerToken = (tokens, buildStyle) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(tokens).map(([name, value]) => [name, buildStyle(value)]),
    ),
  );

// makeStyles runs once per component instance, which is too often for text, icons, rows and columns.
const buildTokenStyles = (colors, typography) => ({
  text: createStylePerToken(typography, textStyle => ({ ...textStyle })),
  color: createStylePerToken(colors, color => ({ color })),
  background: createStylePerToken(colors, backgroundColor => ({
    backgroundColor,
  })),
  column: createStylePerToken(SPACING, gap => ({ gap })),
  row: createStylePerToken(SPACING, columnGap => ({
    columnGap,
    rowGap: SPACING.xs,
  })),
});

export const buildTheme = (mode, fontScale) => {
  const typography = buildTypography(fontScale);
  return createTheme({
    mode,
    lightColors,
    darkColors,
    spacing: SPACING,
    radius: { control: 8, card: 14, sheet: 24, pill: 999 },
    sizes: { control: 52, touchTarget: 48 },
    typography,
    tokenStyles: buildTokenStyles(
      mode === 'dark' ? darkColors : lightColors,
      typography,
    ),
    // Layouts stack side-by-side content when this is true.
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
  });
};
