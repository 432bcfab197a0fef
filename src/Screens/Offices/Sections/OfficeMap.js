import { makeStyles, useTheme } from '@rneui/themed';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../Components/AppText';
import { Sheet } from '../../../Components/Sheet';
import { useDevice } from '../../../Context/DeviceContext';
import { formatMiles, getMapRegion } from '../geography';
import { KIND_APPEARANCES, OfficeDetails } from '../Items/OfficeCard';

const MAP_LOAD_TIMEOUT_MS = 15_000;

/** Shows offices as pins that open a sheet. onTimeout must be stable; it runs if the map does not load. */
export const OfficeMap = ({ header, origin, offices, onTimeout }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const { MapView } = useDevice();
  const [isLoaded, setIsLoaded] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  const selectedOffice = offices.find(office => office.id === selectedId);
  const markLoaded = useCallback(() => setIsLoaded(true), []);

  useEffect(() => {
    if (isLoaded) {
      return undefined;
    }
    const timer = setTimeout(onTimeout, MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, onTimeout]);

  return (
    <>
      <ScrollView
        style={styles.header}
        contentContainerStyle={styles.headerContent}
        keyboardShouldPersistTaps="handled"
      >
        {header}
      </ScrollView>
      <View style={styles.map}>
        <MapView
          initialRegion={getMapRegion(origin, offices)}
          pins={offices.map(({ id, lat, lng, name, kind }) => ({
            id,
            lat,
            lng,
            label: name,
            color: colors[KIND_APPEARANCES[kind].tone],
          }))}
          onLoad={markLoaded}
          onPinPress={setSelectedId}
        />
        {!isLoaded && (
          <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            size="large"
            color={colors.primary}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {selectedOffice && (
        <Sheet title={selectedOffice.name} onClose={() => setSelectedId(null)}>
          <OfficeDetails
            office={selectedOffice}
            heading={
              <AppText variant="bodyStrong" color="primary">
                {t('offices.milesAway', {
                  miles: formatMiles(selectedOffice.distanceMiles),
                })}
              </AppText>
            }
          />
        </Sheet>
      )}
    </>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  // In large text the header scrolls, so that the map keeps most of the screen.
  header: { flexGrow: 0, maxHeight: '40%' },
  headerContent: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  map: { flex: 1, backgroundColor: colors.divider },
}));
