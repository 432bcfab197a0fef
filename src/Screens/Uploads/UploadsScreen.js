import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../Components/States/EmptyState';
import { SubmissionListScreen } from '../../Components/SubmissionListScreen';
import { useUploadsQuery } from '../../Hooks/submissions';
import { ROUTES } from '../../Navigation/routes';

export const UploadsScreen = ({ route }) => {
  const { t } = useTranslation();
  const caseNumber = route.params?.caseNumber;
  return (
    <SubmissionListScreen
      title={t('uploads.title')}
      query={useUploadsQuery({ caseNumber })}
      caseNumber={caseNumber}
      createAction={{
        route: ROUTES.Upload,
        title: t('upload.title'),
        icon: 'camera-outline',
      }}
      emptyState={
        <EmptyState
          icon="file-upload-outline"
          title={t('uploads.emptyTitle')}
          message={t('uploads.emptyMessage')}
        />
      }
    />
  );
};
