import { i18n } from '../../Locales/i18n';
import { formatDate, isCurrentYear } from '../../Utils/dates';
import {
  getErrorMessage,
  getFieldErrorMessage,
} from '../../Utils/errorMessages';

/** @typedef {import('../../Utils/submissions').Submission} Submission */

const formatTime = time =>
  formatDate(time, isCurrentYear(time) ? 'dateAtTime' : 'medium');

const buildStep = (title, time, pendingDetail) => ({
  title,
  state: time ? 'done' : 'pending',
  detail: time ? formatTime(time) : pendingDetail,
});

/**
 * @param {Submission} submission
 * @returns {{title: string, state: 'done' | 'pending' | 'failed', detail?: string}[]}
 */
export const buildTimeline = submission => {
  const { kind, status, channel, isQueued, isSender } = submission;
  const { savedAt, sentAt, receivedAt, processedAt } = submission;
  const firstSteps = [
    isSender && savedAt && buildStep(i18n.t('receipt.steps.saved'), savedAt),
    buildStep(
      channel === 'web'
        ? i18n.t('receipt.steps.sentFromWebsite')
        : i18n.t('receipt.steps.sent'),
      sentAt,
      i18n.t('receipt.steps.notYet'),
    ),
  ];
  const lastSteps =
    status === 'refused'
      ? [{ title: i18n.t('receipt.steps.refused'), state: 'failed' }]
      : [
          {
            ...buildStep(
              i18n.t('receipt.steps.received'),
              receivedAt,
              status === 'received' || isQueued || !isSender
                ? undefined
                : i18n.t('receipt.steps.willNotify'),
            ),
            // A website upload is received without a time.
            ...(status === 'received' && { state: 'done' }),
          },
          kind === 'report' &&
            buildStep(i18n.t('receipt.steps.processed'), processedAt),
        ];
  return [...firstSteps, ...lastSteps].filter(Boolean);
};

/** Explains why a queue item was not sent, and what to do. */
export const getFailureMessage = error => {
  if (error.isTransient) {
    return error.code === 'network_unreachable'
      ? i18n.t('receipt.failures.unreachable')
      : getErrorMessage(error);
  }
  if (error.fields.pages || error.code === 'too_large') {
    return i18n.t('receipt.failures.pages');
  }
  if (error.code === 'not_found') {
    return i18n.t('receipt.failures.caseNotLinked');
  }
  return [
    getErrorMessage(error),
    ...new Set(Object.values(error.fields).map(getFieldErrorMessage)),
  ].join(' ');
};

export const isAwaitingAgency = status =>
  status === 'sent' || status === 'submitted';
