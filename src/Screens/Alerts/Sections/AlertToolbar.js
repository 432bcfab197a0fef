import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { Row } from '../../../Components/Layout';
import { Pills } from '../../../Components/Pills';

export const AlertToolbar = ({
  unreadCount,
  isUnreadOnly,
  onFilterChange,
  onMarkAllRead,
}) => {
  const { t } = useTranslation();
  const unreadLabel =
    unreadCount > 0
      ? t('alerts.filter.unreadWithCount', { unreadCount })
      : t('alerts.filter.unread');
  return (
    <Row isSpread>
      <Pills
        label={t('alerts.filter.label')}
        options={[
          { value: false, label: t('alerts.filter.all') },
          { value: true, label: unreadLabel },
        ]}
        value={isUnreadOnly}
        onChange={onFilterChange}
      />
      {unreadCount > 0 && (
        <AppButton
          variant="text"
          title={t('alerts.markAllRead')}
          onPress={onMarkAllRead}
        />
      )}
    </Row>
  );
};
