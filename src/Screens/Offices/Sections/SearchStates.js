import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { HelpLineCard } from '../../../Components/HelpOptions';
import { EmptyState } from '../../../Components/States/EmptyState';
import { ErrorState } from '../../../Components/States/ErrorState';
import { useAnnouncement } from '../../../Hooks/useAnnouncement';

export const SearchPrompt = ({ search }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="map-marker-radius-outline"
      title={t('offices.promptTitle')}
      message={
        search.locationError
          ? t('offices.promptZipOnly')
          : t('offices.promptMessage')
      }
    >
      {!search.locationError && (
        <AppButton
          title={t('offices.findNearby')}
          icon="crosshairs-gps"
          isLoading={search.isLocating}
          onPress={search.locate}
        />
      )}
      <HelpLineCard />
    </EmptyState>
  );
};

const AnnouncedState = ({ icon, title, message }) => {
  useAnnouncement(title);
  return (
    <EmptyState icon={icon} tone="warning" title={title} message={message}>
      <HelpLineCard />
    </EmptyState>
  );
};

export const SearchError = ({ query: { error, refetch }, zip }) => {
  const { t } = useTranslation();
  return error.fields?.zip ? (
    <AnnouncedState
      icon="map-marker-question-outline"
      title={t('offices.unknownZipTitle', { zip })}
      message={t('offices.unknownZipMessage')}
    />
  ) : (
    <ErrorState error={error} onRetry={refetch}>
      <HelpLineCard />
    </ErrorState>
  );
};

export const NoResults = ({ isFiltered }) => {
  const { t } = useTranslation();
  return (
    <AnnouncedState
      icon="map-search-outline"
      title={t('offices.emptyTitle')}
      message={
        isFiltered
          ? t('offices.emptyFilteredMessage')
          : t('offices.emptyMessage')
      }
    />
  );
};
