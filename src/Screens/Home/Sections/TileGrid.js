import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../Components/AppText';
import { Card } from '../../../Components/Card';
import { IconCircle } from '../../../Components/IconCircle';
import { ROUTES } from '../../../Navigation/routes';

const TILES = [
  {
    name: 'cases',
    icon: 'folder-account-outline',
    tone: 'primary',
    route: ROUTES.Cases,
  },
  {
    name: 'upload',
    icon: 'camera-outline',
    tone: 'teal',
    route: ROUTES.Upload,
  },
  {
    name: 'report',
    icon: 'swap-horizontal',
    tone: 'violet',
    route: ROUTES.ReportChange,
  },
  {
    name: 'letters',
    icon: 'email-outline',
    tone: 'warning',
    route: ROUTES.Letters,
  },
  {
    name: 'offices',
    icon: 'map-marker-outline',
    tone: 'error',
    route: ROUTES.Offices,
  },
  {
    name: 'settings',
    icon: 'cog-outline',
    tone: 'success',
    route: ROUTES.Settings,
  },
];

export const TileGrid = () => {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {TILES.map(({ name, icon, tone, route }) => (
        <Card
          key={name}
          style={styles.tile}
          onPress={() => navigation.navigate(route)}
        >
          <IconCircle icon={icon} tone={tone} size={56} />
          <AppText variant="label" style={styles.label}>
            {t(`home.tiles.${name}`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
};

// Large text turns the three columns into a list.
const useStyles = makeStyles(({ spacing, isLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: isLargeText
    ? {
        width: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: spacing.sm,
      }
    : {
        flexBasis: '30%',
        flexGrow: 1,
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: 2,
        paddingVertical: spacing.md,
      },
  label: { textAlign: isLargeText ? 'left' : 'center' },
}));
