import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCaseSummary } from '../Hooks/submissions';
import { getSubmissionTitle } from '../Utils/submissions';
import { AppText } from './AppText';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ListRow } from './ListRow';

/** An upload or a change report that the user started and did not send. It asks before onDelete. */
export const DraftRow = ({
  draft,
  detail,
  deleteMessage,
  onOpen,
  onDelete,
}) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = getSubmissionTitle(draft);
  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          icon="file-edit-outline"
          tone="warning"
          title={detail ? `${title} · ${detail}` : title}
          subtitle={useCaseSummary(draft.caseNumber)}
          trailing={false}
          onPress={onOpen}
        >
          <AppText variant="label" color="primary">
            {t('drafts.resume')}
          </AppText>
        </ListRow>
      </Column>
      <IconButton
        icon="trash-can-outline"
        color="secondaryText"
        size={24}
        label={t('drafts.delete', { title })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('drafts.deleteTitle')}
          message={deleteMessage}
          confirmTitle={t('drafts.deleteConfirm')}
          isDestructive
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
};
