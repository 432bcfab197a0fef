import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../Components/AppText';
import { RadioList } from '../../../Components/Form/ChoiceFields';
import { ListRow } from '../../../Components/ListRow';
import { Sheet } from '../../../Components/Sheet';
import { saveLanguage } from '../../../Controllers/language';
import { LANGUAGES } from '../../../Locales/resources';

export const LanguageRow = () => {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="web"
        tone="teal"
        title={t('settings.language')}
        subtitle={t(`settings.languages.${i18n.language}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.language')} onClose={() => setIsOpen(false)}>
          <AppText color="secondaryText">{t('settings.languageHint')}</AppText>
          <RadioList
            label={t('settings.language')}
            options={LANGUAGES.map(value => ({
              value,
              label: t(`settings.languages.${value}`),
            }))}
            value={i18n.language}
            onChange={language => {
              setIsOpen(false);
              saveLanguage(language);
            }}
          />
        </Sheet>
      )}
    </>
  );
};
