import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../Components/StatusChip';
import { ChipRow } from './ChipRow';

export const EmailStatusChip = ({ isVerified }) => {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {isVerified ? (
        <StatusChip
          icon="check-circle"
          tone="success"
          label={t('email.verified')}
        />
      ) : (
        <StatusChip
          icon="alert-circle"
          tone="warning"
          label={t('email.notVerified')}
        />
      )}
    </ChipRow>
  );
};
