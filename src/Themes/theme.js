import { createTheme } from '@rneui/themed';
import { darkColors, lightColors } from './colors';
import { buildTypography } from './typography';

const LARGE_TEXT_FONT_SCALE = 1.3;

export const buildTheme = (mode, fontScale) =>
  createTheme({
    mode,
    lightColors,
    darkColors,
    spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
    radius: { control: 8, card: 14, sheet: 24, pill: 999 },
    sizes: { control: 52, touchTarget: 48 },
    typography: buildTypography(fontScale),
    // Layouts stack side-by-side content when this is true.
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
  });
