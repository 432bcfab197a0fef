import { useTheme } from '@rneui/themed';
import Svg, { G, Path } from 'react-native-svg';

const PETAL_PATH = 'M0 0C-9-6-9-18 0-26C9-18 9-6 0 0Z';
const STEM_PATH = 'M48 44h4v66a2 2 0 0 1-4 0Z';
const PETAL_PAIRS = [
  { y: 48, angle: 42, scale: 0.85 },
  { y: 68, angle: 56, scale: 1.1 },
  { y: 91, angle: 66, scale: 1.4 },
];

/** The app's mark, drawn for the header color. */
export const BluebonnetMark = ({ size }) => {
  const { colors } = useTheme().theme;
  return (
    <Svg aria-hidden width={size * 0.7} height={size} viewBox="10 0 80 114">
      <Path
        d={PETAL_PATH}
        transform="translate(50 33) scale(1.15)"
        fill={colors.onHeaderMuted}
      />
      <G fill={colors.onHeader}>
        <Path d={STEM_PATH} />
        {PETAL_PAIRS.flatMap(({ y, angle, scale }) =>
          [-1, 1].map(side => (
            <Path
              key={`${y},${side}`}
              d={PETAL_PATH}
              transform={`translate(${50 + side * 3} ${y}) rotate(${side * angle}) scale(${scale})`}
            />
          )),
        )}
      </G>
    </Svg>
  );
};
