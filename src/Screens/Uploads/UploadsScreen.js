import { useTranslation } from 'react-i18next';
import { AppButton } from '../../Components/AppButton';
import { PagedList } from '../../Components/Screen/PagedList';
import { Screen } from '../../Components/Screen/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { EmptyState } from '../../Components/States/EmptyState';
import { SubmissionRow } from '../../Components/SubmissionRow';
import { useCaseSummary, useUploadsQuery } from '../../Hooks/submissions';
import { ROUTES } from '../../Navigation/routes';

const CaseTitle = ({ caseNumber }) => (
  <SectionTitle>{useCaseSummary(caseNumber)}</SectionTitle>
);

const renderItem = ({ item }) => <SubmissionRow submission={item} />;

export const UploadsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const caseNumber = route.params?.caseNumber;
  const query = useUploadsQuery({ caseNumber });
  const openUpload = () => {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === ROUTES.Upload) {
      navigation.goBack();
    } else {
      navigation.navigate(ROUTES.Upload, { caseNumber });
    }
  };
  return (
    <Screen
      title={t('uploads.title')}
      isScrollable={false}
      footer={
        <AppButton
          title={t('upload.title')}
          icon="camera-outline"
          onPress={openUpload}
        />
      }
    >
      <PagedList
        query={query}
        header={caseNumber && <CaseTitle caseNumber={caseNumber} />}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="file-upload-outline"
            title={t('uploads.emptyTitle')}
            message={t('uploads.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
