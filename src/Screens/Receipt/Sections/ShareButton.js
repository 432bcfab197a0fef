import { useTranslation } from 'react-i18next';
import { getReportReceiptPath } from '../../../API/reports';
import { getUploadReceiptPath } from '../../../API/uploads';
import { AppButton } from '../../../Components/AppButton';
import { showToast } from '../../../Components/Toasts';
import { useSharePdf } from '../../../Hooks/downloads';
import { getErrorMessage } from '../../../Utils/errorMessages';

const RECEIPT_PATHS = {
  upload: getUploadReceiptPath,
  report: getReportReceiptPath,
};

export const ShareButton = ({ submission: { kind, id, confirmationNo } }) => {
  const { t } = useTranslation();
  const sharePdf = useSharePdf();
  const shareReceipt = () =>
    sharePdf.mutate(
      {
        path: RECEIPT_PATHS[kind](id),
        fileName: t('receipt.fileName', { confirmationNo }),
      },
      { onError: error => showToast(getErrorMessage(error), 'error') },
    );
  return (
    <AppButton
      title={t('receipt.share')}
      icon="share-variant-outline"
      variant="outline"
      isLoading={sharePdf.isPending}
      onPress={shareReceipt}
    />
  );
};
