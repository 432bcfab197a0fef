import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../../Components/AppText';
import { Column } from '../../../Components/Layout';

const CORNERS =
  'M4 26V12a8 8 0 0 1 8-8h14M94 4h14a8 8 0 0 1 8 8v14M116 118v14a8 8 0 0 1-8 8H94M26 140H12a8 8 0 0 1-8-8v-14';
const TEXT_LINES = 'M36 56h48M36 70h40M36 84h48M36 98h32M36 112h44';

/** Stands in for the grid until the first page is added: a page inside a viewfinder. */
export const FramingGuide = () => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const stroke = { fill: 'none', strokeLinecap: 'round', strokeWidth: 4 };
  return (
    <Column gap="md" isCentered>
      <View aria-hidden>
        <Svg width={120} height={144}>
          <Rect
            x={22}
            y={20}
            width={76}
            height={104}
            rx={6}
            fill={colors.primaryTint}
          />
          <Path d={CORNERS} stroke={colors.primary} {...stroke} />
          <Path d="M36 38h26" stroke={colors.primary} {...stroke} />
          <Path
            d={TEXT_LINES}
            stroke={colors.primary}
            opacity={0.35}
            {...stroke}
          />
        </Svg>
      </View>
      <AppText color="secondaryText" isCentered>
        {t('upload.noPages')}
      </AppText>
    </Column>
  );
};
