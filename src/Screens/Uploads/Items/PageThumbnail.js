import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../Components/AppIcon';
import { AppText } from '../../../Components/AppText';
import { Touchable } from '../../../Components/Touchable';
import { usePageUri } from '../usePageUri';

export const PageThumbnail = ({ page, pageNumber, onOpen, onRemove }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const uri = usePageUri(page);
  return (
    <>
      <Touchable
        aria-label={t('upload.openPage', { number: pageNumber })}
        style={styles.photo}
        onPress={onOpen}
      >
        {Boolean(uri) && (
          // Without resizeMethod, Android keeps a 12 MB bitmap for each thumbnail.
          <Image
            aria-hidden
            source={{ uri }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        )}
        {uri === null && (
          <AppIcon name="image-broken-variant" color="error" size={32} />
        )}
        <View style={styles.number}>
          <AppText variant="badge" color="onPrimary">
            {pageNumber}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        aria-label={t('upload.removePage', { number: pageNumber })}
        style={styles.removeTarget}
        onPress={onRemove}
      >
        <View style={styles.removeCircle}>
          <AppIcon name="close" color="onHeader" size={18} />
        </View>
      </Touchable>
    </>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  photo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.divider,
  },
  number: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeCircle: {
    padding: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.backdrop,
  },
}));
