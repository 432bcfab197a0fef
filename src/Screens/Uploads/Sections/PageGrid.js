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
  const [pageToRemove, setPageToRemove] = useState(null);
  return (
    <View style={styles.grid}>
      {pages.map((page, index) => (
        <View key={page} style={styles.cell}>
          <View style={styles.frame}>
            <PageThumbnail
              page={page}
              pageNumber={index + 1}
              onOpen={() => onOpenPage(index)}
              onRemove={() => setPageToRemove(page)}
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
      {pageToRemove && (
        <RemovePageSheet
          pageNumber={pages.indexOf(pageToRemove) + 1}
          onConfirm={() => {
            setPageToRemove(null);
            onRemovePage(pageToRemove);
          }}
          onClose={() => setPageToRemove(null)}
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
