import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../Components/AppText';
import { IconButton } from '../../../Components/IconButton';
import { Row } from '../../../Components/Layout';
import { useDevice } from '../../../Context/DeviceContext';

const MIN_SCALE = 1;
const MAX_SCALE = 4;
const SCALE_STEP = 0.75;

const ZoomButton = ({ isDisabled, ...props }) => (
  <IconButton
    color={isDisabled ? 'fieldBorder' : 'primary'}
    disabled={isDisabled}
    {...props}
  />
);

/** The PDF, above its page count and the zoom buttons that replace pinching. onLoad runs once. */
export const LetterPages = ({
  uri,
  label,
  isFullScreen,
  onFullScreenChange,
  onLoad,
  onError,
}) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { PdfView } = useDevice();
  const [scale, setScale] = useState(MIN_SCALE);
  const [pageNumber, setPageNumber] = useState(1);
  const [pageCount, setPageCount] = useState(0);

  // On Android the PDF loads again at each change of scale.
  const handleLoad = loadedPageCount => {
    if (pageCount === 0) {
      onLoad();
    }
    setPageCount(loadedPageCount);
  };

  return (
    <>
      <PdfView
        uri={uri}
        label={label}
        scale={scale}
        maxScale={MAX_SCALE}
        style={styles.pdf}
        onLoad={handleLoad}
        onPageChange={setPageNumber}
        onError={onError}
      />
      <View
        style={[styles.toolbar, { paddingBottom: useSafeAreaInsets().bottom }]}
      >
        <Row gap="xs" style={styles.controls}>
          <AppText variant="secondaryStrong" style={styles.pageCount}>
            {pageCount > 0
              ? t('letter.page', { pageNumber, pageCount })
              : t('common.loading')}
          </AppText>
          <ZoomButton
            icon="magnify-minus-outline"
            label={t('letter.zoomOut')}
            isDisabled={scale <= MIN_SCALE}
            onPress={() => setScale(scale - SCALE_STEP)}
          />
          <ZoomButton
            icon="magnify-plus-outline"
            label={t('letter.zoomIn')}
            isDisabled={scale >= MAX_SCALE}
            onPress={() => setScale(scale + SCALE_STEP)}
          />
          <IconButton
            icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
            label={
              isFullScreen ? t('letter.exitFullScreen') : t('letter.fullScreen')
            }
            color="primary"
            onPress={() => onFullScreenChange(!isFullScreen)}
          />
        </Row>
      </View>
    </>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  pdf: { flex: 1, backgroundColor: colors.divider },
  toolbar: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  controls: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  pageCount: { flex: 1 },
}));
