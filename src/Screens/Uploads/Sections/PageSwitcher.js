import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../Components/AppText';
import { IconButton } from '../../../Components/IconButton';
import { Row } from '../../../Components/Layout';
import { useAnnouncement } from '../../../Hooks/useAnnouncement';

/** "Page 2 of 3" between Previous and Next, for Screen's `subheader`. */
export const PageSwitcher = ({ pageIndex, pageCount, onChangeIndex }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const position = t('pageViewer.position', {
    number: pageIndex + 1,
    total: pageCount,
  });
  useAnnouncement(position);
  const renderArrow = (icon, label, index) => {
    const isDisabled = index < 0 || index >= pageCount;
    return (
      <IconButton
        icon={icon}
        label={label}
        color={isDisabled ? 'divider' : 'primary'}
        size={30}
        disabled={isDisabled}
        onPress={() => onChangeIndex(index)}
      />
    );
  };
  return (
    <Row gap="xs" style={styles.bar}>
      {renderArrow('arrow-left', t('pageViewer.previous'), pageIndex - 1)}
      <AppText variant="header" isCentered style={styles.position}>
        {position}
      </AppText>
      {renderArrow('arrow-right', t('pageViewer.next'), pageIndex + 1)}
    </Row>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: { padding: spacing.xs, backgroundColor: colors.card },
  position: { flex: 1 },
}));
