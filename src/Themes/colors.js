const addAlpha = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const AMBER = '#FFC105';

const buildPalette = (colors, tintOpacity) => ({
  ...colors,
  onHeader: WHITE,
  onHeaderMuted: '#D3E6F8',
  badge: '#C92A22',
  backdrop: addAlpha(BLACK, 0.6),
  photoBackground: BLACK,
  primaryTint: addAlpha(colors.primary, tintOpacity),
  successTint: addAlpha(colors.success, tintOpacity),
  warningTint: addAlpha(colors.warning, tintOpacity),
  errorTint: addAlpha(colors.error, tintOpacity),
  tealTint: addAlpha(colors.teal, tintOpacity),
  violetTint: addAlpha(colors.violet, tintOpacity),
  secondaryTextTint: addAlpha(colors.secondaryText, tintOpacity),
  warningBanner: addAlpha(AMBER, 0.2),
});

export const lightColors = buildPalette(
  {
    primary: '#085CA7',
    onPrimary: WHITE,
    header: '#085CA7',
    background: '#F1F2F7',
    card: WHITE,
    divider: '#E2E4EA',
    fieldBorder: '#7A8494',
    text: '#121820',
    secondaryText: '#545D6B',
    success: '#086E19',
    warning: '#8A5200',
    error: '#B9261F',
    teal: '#06706D',
    violet: '#5B3FB0',
  },
  0.12,
);

export const darkColors = buildPalette(
  {
    primary: '#8CC2F5',
    onPrimary: '#06233F',
    header: '#0B3A66',
    background: '#0E1218',
    card: '#1A2029',
    divider: '#2B3340',
    fieldBorder: '#7F8A9B',
    text: '#F2F4F8',
    secondaryText: '#AAB3C0',
    success: '#7AD68A',
    warning: '#FFC861',
    error: '#FF9A92',
    teal: '#6AD6D1',
    violet: '#BDABFA',
  },
  0.14,
);
