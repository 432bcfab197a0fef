import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { AppText } from '../../Components/AppText';
import { RowCard } from '../../Components/Card';
import { FindOfficeRow, HelpLineRow } from '../../Components/HelpOptions';
import { Column } from '../../Components/Layout';
import { callPhone } from '../../Components/links';
import { ListRow } from '../../Components/ListRow';
import { Screen } from '../../Components/Screen/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import {
  LONE_STAR_CARD_LINE,
  RELAY_LINE,
  TOLL_FREE_HELP_LINE,
} from '../../Utils/agencyContacts';
import { formatPhone } from '../../Utils/formatting';
import { QuestionItem } from './Items/QuestionItem';

const PHONE_LINES = [
  {
    titleKey: 'help.tollFree',
    phone: TOLL_FREE_HELP_LINE,
    icon: 'phone-classic',
    tone: 'success',
  },
  {
    titleKey: 'help.relay',
    phone: RELAY_LINE,
    icon: 'ear-hearing',
    tone: 'violet',
  },
  {
    titleKey: 'help.loneStarCard',
    phone: LONE_STAR_CARD_LINE,
    icon: 'credit-card-outline',
    tone: 'teal',
  },
];
const QUESTIONS = [
  'caseNumber',
  'arrived',
  'noSignal',
  'missedDeadline',
  'hearing',
  'apply',
];
const PRIVACY_QUESTIONS = ['stores', 'shares'];

export const HelpScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('help.title')}>
      <SectionTitle>{t('help.callTitle')}</SectionTitle>
      <RowCard>
        <HelpLineRow />
        {PHONE_LINES.map(({ titleKey, phone, icon, tone }) => (
          <ListRow
            key={phone}
            icon={icon}
            tone={tone}
            title={t(titleKey)}
            subtitle={formatPhone(phone)}
            onPress={() => callPhone(phone)}
          />
        ))}
        <FindOfficeRow />
      </RowCard>
      <SectionTitle>{t('help.questionsTitle')}</SectionTitle>
      <RowCard>
        {QUESTIONS.map(name => (
          <QuestionItem
            key={name}
            question={t(`help.questions.${name}.question`)}
            answer={t(`help.questions.${name}.answer`)}
          />
        ))}
      </RowCard>
      <SectionTitle>{t('help.privacyTitle')}</SectionTitle>
      <RowCard>
        {PRIVACY_QUESTIONS.map(name => (
          <QuestionItem
            key={name}
            question={t(`help.privacy.${name}.question`)}
            answer={t(`help.privacy.${name}.answer`)}
          />
        ))}
      </RowCard>
      <Column gap="xs">
        <AppText variant="captionStrong" color="secondaryText" isCentered>
          {t('help.version', { version })}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCentered>
          {t('help.disclaimer')}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCentered>
          {t('help.credits')}
        </AppText>
      </Column>
    </Screen>
  );
};
