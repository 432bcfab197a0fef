import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../Components/Card';
import { CASE_STATUS_APPEARANCES } from '../../../Components/CaseStatusChip';
import { ListRow } from '../../../Components/ListRow';
import { ROUTES } from '../../../Navigation/routes';
import { formatDate } from '../../../Utils/dates';

const describeEntry = (entry, t) => {
  switch (entry.type) {
    case 'letter':
      return {
        icon: 'email-outline',
        tone: 'warning',
        title: entry.title,
        detail: t('history.letter'),
        destination: [ROUTES.Letter, { letterId: entry.id }],
      };
    case 'upload':
      return {
        icon: 'file-document-outline',
        tone: 'teal',
        title: t(`docTypes.${entry.docType}`),
        detail: t(`history.submission.${entry.uploadStatus}`),
        destination: [ROUTES.Receipt, { kind: 'upload', id: entry.id }],
      };
    case 'report':
      return {
        icon: 'swap-horizontal',
        tone: 'violet',
        title: t(`reportCategories.${entry.category}`),
        detail: t(`history.submission.${entry.reportStatus}`),
        destination: [ROUTES.Receipt, { kind: 'report', id: entry.id }],
      };
    default:
      return {
        ...CASE_STATUS_APPEARANCES[entry.caseStatus],
        title: t(`case.status.${entry.caseStatus}`),
        detail: t('history.statusChange'),
      };
  }
};

/** @param {{entry: import('../../../API/schema').components['schemas']['HistoryEntry']}} props */
export const HistoryItem = ({ entry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, title, detail, destination } = describeEntry(entry, t);
  return (
    <RowCard>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={`${formatDate(entry.occurredAt)} · ${detail}`}
        onPress={destination && (() => navigation.navigate(...destination))}
      />
    </RowCard>
  );
};
