import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { PagedList } from '../../../Components/Screen/PagedList';
import { EmptyState } from '../../../Components/States/EmptyState';
import { useCasesQuery } from '../../../Hooks/cases';
import { useLettersQuery } from '../../../Hooks/letters';
import { ROUTES } from '../../../Navigation/routes';
import { LetterCard } from '../Items/LetterCard';
import { PaperlessCard } from './PaperlessCard';

export const LetterList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLettersQuery();
  const cases = useCasesQuery().data?.items;
  const needsCase = cases?.every(item => !item.verified);
  const openLetter = ({ id }) =>
    navigation.navigate(ROUTES.Letter, { letterId: id });
  return (
    <PagedList
      query={query}
      header={<PaperlessCard />}
      emptyState={
        <EmptyState
          icon="email-open-outline"
          title={t('letters.emptyTitle')}
          message={
            needsCase ? t('letters.needsCase') : t('letters.emptyMessage')
          }
        >
          {needsCase && (
            <AppButton
              title={t('letters.linkCase')}
              onPress={() => navigation.navigate(ROUTES.LinkCase)}
            />
          )}
        </EmptyState>
      }
      renderItem={({ item: letter }) => (
        <LetterCard
          letter={letter}
          linkedCase={cases?.find(
            item => item.caseNumber === letter.caseNumber,
          )}
          onOpen={openLetter}
        />
      )}
    />
  );
};
