import { useTranslation } from 'react-i18next';
import { Screen } from '../../Components/Screen/Screen';
import { UpgradeCard } from '../../Components/UpgradeCard';
import { useHasFullAccess } from '../../Hooks/user';
import { LetterList } from './Sections/LetterList';

export const LettersScreen = () => {
  const { t } = useTranslation();
  const hasFullAccess = useHasFullAccess();
  return (
    <Screen title={t('letters.title')} isScrollable={!hasFullAccess}>
      {hasFullAccess ? (
        <LetterList />
      ) : (
        <UpgradeCard title={t('letters.upgradeTitle')} />
      )}
    </Screen>
  );
};
