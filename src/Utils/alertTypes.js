/** The icon and tone of each alert type, most urgent first. */
export const ALERT_APPEARANCES = {
  document_needed: { icon: 'file-upload-outline', tone: 'error' },
  renewal: { icon: 'calendar-refresh-outline', tone: 'warning' },
  interview: { icon: 'phone-in-talk-outline', tone: 'violet' },
  new_letter: { icon: 'email-outline', tone: 'warning' },
  status_change: { icon: 'swap-horizontal', tone: 'primary' },
  upload_received: { icon: 'check-circle-outline', tone: 'success' },
  submission_failed: { icon: 'alert-circle-outline', tone: 'error' },
};
