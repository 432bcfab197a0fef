import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Column } from '../../../Components/Layout';
import { ListRow } from '../../../Components/ListRow';
import { Notice } from '../../../Components/Notice';
import { ROUTES } from '../../../Navigation/routes';
import { selectUnsentItems } from '../../../Redux/queueSlice';
import { getCaseNumberLabel } from '../../../Utils/cases';
import {
  describeQueueItem,
  getReceiptParams,
  getSubmissionTitle,
} from '../../../Utils/submissions';

/** Lists what has not been sent yet. It renders nothing while the queue is empty. */
export const QueueBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submissions = useSelector(selectUnsentItems).map(describeQueueItem);
  if (submissions.length === 0) {
    return null;
  }
  const needsAction = submissions.some(
    ({ error }) => error && !error.isTransient,
  );
  return (
    <Notice
      tone={needsAction ? 'error' : 'warning'}
      icon={needsAction ? undefined : 'cloud-upload-outline'}
      title={t('queueBanner.title', { count: submissions.length })}
      message={
        needsAction ? t('queueBanner.needsAction') : t('queueBanner.waiting')
      }
    >
      <Column>
        {submissions.map(submission => (
          <ListRow
            key={submission.id}
            title={getSubmissionTitle(submission)}
            subtitle={[
              t(`submissions.status.${submission.status}`),
              getCaseNumberLabel(submission.caseNumber),
            ].join(' · ')}
            onPress={() =>
              navigation.navigate(ROUTES.Receipt, getReceiptParams(submission))
            }
          />
        ))}
      </Column>
    </Notice>
  );
};
