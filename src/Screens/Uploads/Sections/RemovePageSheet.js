import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../Components/ConfirmSheet';

export const RemovePageSheet = ({ pageNumber, onConfirm, onClose }) => {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('upload.removeTitle', { number: pageNumber })}
      message={t('upload.removeMessage')}
      confirmTitle={t('upload.removeConfirm')}
      isDestructive
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
};
