import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { useCaseSummary } from '../Hooks/submissions';
import { ROUTES } from '../Navigation/routes';
import { formatDate } from '../Utils/dates';
import {
  getReceiptParams,
  getSubmissionAppearance,
  getSubmissionTitle,
} from '../Utils/submissions';
import { AppText } from './AppText';
import { RowCard } from './Card';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { StatusChip } from './StatusChip';

const STATUS_APPEARANCES = {
  queued: { icon: 'clock-outline', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'primary' },
  failed: { icon: 'alert-circle', tone: 'error' },
  sent: { icon: 'send-check', tone: 'primary' },
  submitted: { icon: 'send-check', tone: 'primary' },
  received: { icon: 'check-circle', tone: 'success' },
  processed: { icon: 'check-all', tone: 'success' },
  refused: { icon: 'close-circle', tone: 'error' },
};

/**
 * The card of an upload or a change report in a list. It opens the receipt.
 *
 * @param {{submission: import('../Utils/submissions').Submission}} props
 */
export const SubmissionRow = ({ submission }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, pageCount, channel, sentAt, savedAt } = submission;
  const details = [
    formatDate(sentAt ?? savedAt),
    pageCount && t('submissions.pageCount', { count: pageCount }),
    channel === 'web' && t('submissions.fromWebsite'),
  ];
  return (
    <RowCard>
      <ListRow
        {...getSubmissionAppearance(submission)}
        title={getSubmissionTitle(submission)}
        subtitle={useCaseSummary(submission.caseNumber)}
        onPress={() =>
          navigation.push(ROUTES.Receipt, getReceiptParams(submission))
        }
      >
        <AppText variant="secondary" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <Column style={styles.status}>
          <StatusChip
            {...STATUS_APPEARANCES[status]}
            label={t(`submissions.status.${status}`)}
          />
        </Column>
      </ListRow>
    </RowCard>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  status: { marginTop: spacing.sm },
}));
