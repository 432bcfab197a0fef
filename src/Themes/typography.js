const MAX_FONT_SCALE = 2;

// Family names are PostScript names, which both platforms resolve to the bundled files.
const REGULAR = 'PublicSans-Regular';
const SEMIBOLD = 'PublicSans-SemiBold';
const BOLD = 'PublicSans-Bold';
const EXTRABOLD = 'PublicSans-ExtraBold';

// Large styles scale less than body text, so that a word still fits in 320 dp.
const TEXT_STYLES = {
  amount: { fontFamily: EXTRABOLD, size: 40, lineHeight: 48, maxScale: 1.25 },
  display: { fontFamily: EXTRABOLD, size: 32, lineHeight: 40, maxScale: 1.25 },
  title: { fontFamily: EXTRABOLD, size: 22, lineHeight: 28, maxScale: 1.5 },
  header: { fontFamily: BOLD, size: 17, lineHeight: 22, maxScale: 1.3 },
  subtitle: { fontFamily: BOLD, size: 18, lineHeight: 24, maxScale: 1.8 },
  body: { fontFamily: REGULAR, size: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: BOLD, size: 16, lineHeight: 22 },
  label: { fontFamily: BOLD, size: 14, lineHeight: 19 },
  secondary: { fontFamily: REGULAR, size: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: SEMIBOLD, size: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, size: 13, lineHeight: 18 },
  captionStrong: { fontFamily: BOLD, size: 13, lineHeight: 18 },
  badge: { fontFamily: BOLD, size: 12, lineHeight: 16, maxScale: 1 },
};

/** Returns the text styles at the phone's font scale. Components disable the platform's own scaling. */
export const buildTypography = fontScale =>
  Object.fromEntries(
    Object.entries(TEXT_STYLES).map(
      ([
        variant,
        { fontFamily, size, lineHeight, maxScale = MAX_FONT_SCALE },
      ]) => {
        const scale = Math.min(Math.max(fontScale, 1), maxScale);
        return [
          variant,
          {
            fontFamily,
            fontSize: size * scale,
            lineHeight: lineHeight * scale,
          },
        ];
      },
    ),
  );
