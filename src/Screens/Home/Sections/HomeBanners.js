import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Column } from '../../../Components/Layout';
import { ListRow } from '../../../Components/ListRow';
import { Notice } from '../../../Components/Notice';
import { ConnectionBanner } from '../../../Components/States/QueryStatus';
import { useIsConnected } from '../../../Hooks/queries';
import { ROUTES } from '../../../Navigation/routes';
import { selectUnsentItems } from '../../../Redux/queueSlice';
import { getCaseNumberLabel } from '../../../Utils/cases';
import {
  describeQueueItem,
  getReceiptParams,
  getSubmissionTitle,
} from '../../../Utils/submissions';

const QueueBanner = ({ submissions, isConnected }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const needsAction = submissions.some(
    ({ error }) => error && !error.isTransient,
  );
  const count = submissions.length;
  const waitingIcon = isConnected
    ? 'cloud-upload-outline'
    : 'cloud-off-outline';
  return (
    <Notice
      tone={needsAction ? 'error' : 'warning'}
      icon={needsAction ? undefined : waitingIcon}
      isAnnounced={!isConnected}
      title={
        isConnected
          ? t('queueBanner.title', { count })
          : t('queueBanner.offlineTitle', { count })
      }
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

/** Says what has not been sent yet, and why the data may be old. Offline, one banner says both. */
export const HomeBanners = ({ casesQuery }) => {
  const isConnected = useIsConnected();
  const submissions = useSelector(selectUnsentItems).map(describeQueueItem);
  const hasSubmissions = submissions.length > 0;
  return (
    <>
      {casesQuery.data && (isConnected || !hasSubmissions) && (
        <ConnectionBanner query={casesQuery} />
      )}
      {hasSubmissions && (
        <QueueBanner submissions={submissions} isConnected={isConnected} />
      )}
    </>
  );
};
