import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../Components/ListRow';
import { StatusChip } from '../../../Components/StatusChip';
import { formatPhone } from '../../../Utils/formatting';
import { ChipRow } from './ChipRow';

const TYPE_APPEARANCES = {
  mobile: { icon: 'cellphone', tone: 'primary' },
  home: { icon: 'home-outline', tone: 'teal' },
  work: { icon: 'briefcase-outline', tone: 'violet' },
};

export const PhoneRow = ({ phone, onPress }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      {...TYPE_APPEARANCES[phone.type]}
      title={t(`phones.types.${phone.type}`)}
      subtitle={formatPhone(phone.number)}
      onPress={onPress}
    >
      {(phone.isPrimary || phone.smsOptIn) && (
        <ChipRow>
          {phone.isPrimary && (
            <StatusChip
              icon="star"
              tone="primary"
              label={t('phones.primary')}
            />
          )}
          {phone.smsOptIn && (
            <StatusChip
              icon="message-text"
              tone="success"
              label={t('phones.textsOn')}
            />
          )}
        </ChipRow>
      )}
    </ListRow>
  );
};
