import { useTranslation } from 'react-i18next';
import { Card } from '../../../Components/Card';
import { CheckList } from '../../../Components/CheckList';
import { Hero } from '../../../Components/States/Hero';

export const PaperlessExplanation = ({ isOn }) => {
  const { t } = useTranslation();
  const state = isOn ? 'on' : 'off';
  return (
    <Card>
      <Hero
        icon={isOn ? 'leaf-circle-outline' : 'mailbox-outline'}
        tone={isOn ? 'success' : 'primary'}
        title={t(`paperless.${state}.title`)}
        message={t(`paperless.${state}.message`)}
      />
      <CheckList
        title={t('paperless.effects.title')}
        items={[
          t('paperless.effects.noMail'),
          t('paperless.effects.alert'),
          t('paperless.effects.deadlines'),
          t('paperless.effects.ownCases'),
          t('paperless.effects.fallback'),
        ]}
      />
    </Card>
  );
};
