import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../Components/IconButton';
import { Notice } from '../../Components/Notice';
import { Pills } from '../../Components/Pills';
import { PagedList } from '../../Components/Screen/PagedList';
import { Screen } from '../../Components/Screen/Screen';
import { useDevice } from '../../Context/DeviceContext';
import { useOfficesQuery } from '../../Hooks/offices';
import { OfficeCard } from './Items/OfficeCard';
import { OfficeMap } from './Sections/OfficeMap';
import { SearchBar } from './Sections/SearchBar';
import { OriginCaption, SearchNotice } from './Sections/SearchNotices';
import { NoResults, SearchError, SearchPrompt } from './Sections/SearchStates';
import { useSearchOrigin } from './useSearchOrigin';

const renderItem = ({ item }) => <OfficeCard office={item} />;

export const OfficesScreen = () => {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const search = useSearchOrigin();
  const [kind, setKind] = useState(undefined);
  const [isMapChosen, setIsMapChosen] = useState(false);
  const [hasMapTimedOut, setHasMapTimedOut] = useState(false);
  const query = useOfficesQuery(search.origin, kind);
  const searchKey = JSON.stringify([search.origin, kind]);
  const hasSearchNotice = search.isZipInvalid || Boolean(search.locationError);
  const canShowMap = Boolean(MapView) && query.items.length > 0;
  const showsMap = canShowMap && isMapChosen;

  const toggleMap = () => {
    setIsMapChosen(!isMapChosen);
    setHasMapTimedOut(false);
  };
  const fallBackToList = useCallback(() => {
    setIsMapChosen(false);
    setHasMapTimedOut(true);
  }, []);

  const screenProps = {
    title: t('offices.title'),
    headerContent: <SearchBar search={search} />,
    action: canShowMap && (
      <IconButton
        icon={showsMap ? 'format-list-bulleted' : 'map-outline'}
        label={showsMap ? t('offices.showList') : t('offices.showMap')}
        onPress={toggleMap}
      />
    ),
  };

  if (!search.origin || (query.error && !query.data && !query.isFetching)) {
    return (
      <Screen {...screenProps}>
        <SearchNotice search={search} />
        {search.origin ? (
          <SearchError query={query} zip={search.origin.zip} />
        ) : (
          <SearchPrompt search={search} />
        )}
      </Screen>
    );
  }

  const header = (
    <>
      <SearchNotice search={search} />
      {hasMapTimedOut && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          title={t('offices.mapFailedTitle')}
          message={t('offices.mapFailedMessage')}
          isAnnounced
        />
      )}
      <Pills
        label={t('offices.filter')}
        options={[
          { value: undefined, label: t('offices.filters.all') },
          { value: 'agency', label: t('offices.filters.agency') },
          { value: 'partner', label: t('offices.filters.partner') },
        ]}
        value={kind}
        onChange={setKind}
      />
      {query.items.length > 0 && (
        <OriginCaption origin={query.firstPage.origin} />
      )}
    </>
  );
  return (
    <Screen {...screenProps} isScrollable={false}>
      {showsMap ? (
        <OfficeMap
          key={searchKey}
          header={header}
          origin={query.firstPage.origin}
          offices={query.items}
          onTimeout={fallBackToList}
        />
      ) : (
        <PagedList
          // A new key scrolls to the top, where a new search's first result and any notice are.
          key={`${searchKey} ${hasSearchNotice}`}
          query={query}
          header={header}
          renderItem={renderItem}
          emptyState={<NoResults isFiltered={Boolean(kind)} />}
          showsLastUpdated={false}
          keyboardDismissMode="on-drag"
        />
      )}
    </Screen>
  );
};
