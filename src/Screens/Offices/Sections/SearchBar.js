import { makeStyles, useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppIcon } from '../../../Components/AppIcon';
import { AppText } from '../../../Components/AppText';
import { useInputStyles } from '../../../Components/Form/useInputStyles';
import { IconButton } from '../../../Components/IconButton';
import { Touchable } from '../../../Components/Touchable';
import { useRecordActivity } from '../../../Context/ActivityContext';

const MIN_WIDTH_FOR_LOCATION_LABEL = 360;

/** @param {{search: ReturnType<typeof import('../useSearchOrigin').useSearchOrigin>}} props */
export const SearchBar = ({ search }) => {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { t } = useTranslation();
  const { mode, colors, isLargeText } = useTheme().theme;
  const recordActivity = useRecordActivity();
  const showsLocationLabel =
    useWindowDimensions().width >= MIN_WIDTH_FOR_LOCATION_LABEL && !isLargeText;
  return (
    <View style={styles.bar}>
      <IconButton
        icon="magnify"
        label={t('offices.search')}
        color="secondaryText"
        size={24}
        onPress={search.submitZip}
      />
      <TextInput
        ref={search.zipInputRef}
        aria-label={t('offices.zip')}
        aria-invalid={search.isZipInvalid}
        placeholder={t('offices.zipPlaceholder')}
        value={search.zipText}
        onChangeText={text => {
          recordActivity();
          search.changeZipText(text);
        }}
        onSubmitEditing={search.submitZip}
        autoComplete="postal-code"
        inputMode="numeric"
        returnKeyType="search"
        inputAccessoryViewButtonLabel={t('offices.search')}
        submitBehavior="submit"
        selectTextOnFocus
        allowFontScaling={false}
        keyboardAppearance={mode}
        placeholderTextColor={colors.secondaryText}
        style={inputStyles.input}
      />
      <Touchable
        aria-label={t('offices.useLocation')}
        aria-busy={search.isLocating}
        style={styles.locationButton}
        onPress={() => !search.isLocating && search.locate()}
      >
        {search.isLocating ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <AppIcon name="crosshairs-gps" color="primary" size={20} />
        )}
        {showsLocationLabel && (
          <AppText variant="label" color="primary">
            {t('offices.useLocation')}
          </AppText>
        )}
      </Touchable>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius, sizes }) => ({
  bar: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.pill,
  },
  locationButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
}));
