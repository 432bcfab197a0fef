import { makeStyles, useTheme } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { PageThumbnail } from '../Items/PageThumbnail';
import { RemovePageSheet } from './RemovePageSheet';

export const PageGrid = ({ pages, isAdding, onOpenPage, onRemovePage }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const [removedPage, setRemovedPage] = useState(null);
  return (
    <View style={styles.grid}>
      {pages.map((page, index) => (
        <View key={page} style={styles.cell}>
          <View style={styles.frame}>
            <PageThumbnail
              page={page}
              pageNumber={index + 1}
              onOpen={() => onOpenPage(index)}
              onRemove={() => setRemovedPage(page)}
            />
          </View>
        </View>
      ))}
      {isAdding && (
        <View style={styles.cell}>
          <View style={[styles.frame, styles.pendingFrame]}>
            <ActivityIndicator
              accessibilityLabel={t('upload.addingPage')}
              color={colors.primary}
            />
          </View>
        </View>
      )}
      {removedPage && (
        <RemovePageSheet
          pageNumber={pages.indexOf(removedPage) + 1}
          onConfirm={() => {
            setRemovedPage(null);
            onRemovePage(removedPage);
          }}
          onClose={() => setRemovedPage(null)}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  frame: { aspectRatio: 3 / 4 },
  pendingFrame: {
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
