import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReadStateCard } from '../../../Components/ReadStateCard';
import { ROUTES } from '../../../Navigation/routes';
import { getCaseTitle } from '../../../Utils/cases';
import { formatDate } from '../../../Utils/dates';

export const LetterCard = ({ letter, linkedCase }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ReadStateCard
      icon={letter.read ? 'email-open-outline' : 'email-outline'}
      tone={letter.read ? 'secondaryText' : 'primary'}
      title={letter.title}
      subtitle={
        linkedCase
          ? getCaseTitle(linkedCase)
          : t(`programs.long.${letter.program}`)
      }
      caption={formatDate(letter.sentAt, 'long')}
      isRead={letter.read}
      onPress={() =>
        navigation.navigate(ROUTES.Letter, { letterId: letter.id })
      }
    />
  );
};
