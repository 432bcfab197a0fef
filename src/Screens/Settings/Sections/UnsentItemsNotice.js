import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../../Components/Notice';
import { selectUnsentItems } from '../../../Redux/queueSlice';

/** Warns of queued items, if there are any. message says what will happen to them. */
export const UnsentItemsNotice = ({ message }) => {
  const { t } = useTranslation();
  const count = useSelector(selectUnsentItems).length;
  return (
    count > 0 && (
      <Notice
        tone="warning"
        title={t('queueBanner.title', { count })}
        message={message}
        isAnnounced
      />
    )
  );
};
