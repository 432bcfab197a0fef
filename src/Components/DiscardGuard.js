import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackOverride } from '../Hooks/useBackOverride';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before Back closes a form that has typed text. Leave the form by any action other than goBack. */
export const DiscardGuard = ({ isDirty }) => {
  const { t } = useTranslation();
  const [pendingExit, setPendingExit] = useState(null);
  useBackOverride(isDirty, closeScreen => setPendingExit({ closeScreen }));
  return (
    pendingExit && (
      <ConfirmSheet
        title={t('discard.title')}
        message={t('discard.message')}
        confirmTitle={t('discard.confirm')}
        cancelTitle={t('discard.cancel')}
        isDestructive
        onConfirm={() => {
          setPendingExit(null);
          pendingExit.closeScreen();
        }}
        onClose={() => setPendingExit(null)}
      />
    )
  );
};
