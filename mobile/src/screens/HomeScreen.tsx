// The Home tab: pictures first, then what a visitor should know today.
import { useMemo } from 'react';
import { Notice, Page } from '../components/common';
import { AdvisoryBanner } from '../components/home/AdvisoryBanner';
import { FeaturedCarousel } from '../components/home/FeaturedCarousel';
import { Headlines } from '../components/home/Headlines';
import { LastUpdated } from '../components/home/LastUpdated';
import { NoParksYet } from '../components/home/NoParksYet';
import { ParkShelves } from '../components/home/ParkShelves';
import { AfterFirstFrame } from '../components/common/AfterFirstFrame';
import { ClosuresUnknown } from '../components/park/ContentPending';
import { UpcomingEvents } from '../components/park/UpcomingEvents';
import { NextTripCard } from '../components/trip/NextTripCard';
import { useNearbyOrigin } from '../hooks/useNearbyOrigin';
import { useOnline } from '../hooks/useOnline';
import { useSyncRefresh } from '../hooks/useSyncRefresh';
import { useWords } from '../hooks/useWords';
import { useAppSelector } from '../store/appStore';
import { selectGuideInfo, selectParks, selectSyncStatus } from '../store/catalogSelectors';

/** How many parks stand in when the agency features none. */
const STAND_INS = 6;

export function HomeScreen() {
  const { t } = useWords();
  const guide = useAppSelector(selectGuideInfo);
  const parks = useAppSelector(selectParks);
  const origin = useNearbyOrigin();
  const failed = useAppSelector(selectSyncStatus) === 'failed';
  const cutOff = !useOnline() || failed;
  const refresh = useSyncRefresh();
  const featured = useMemo(() => {
    const chosen = parks.filter(park => park.featured);
    return chosen.length > 0 ? chosen : parks.slice(0, STAND_INS);
  }, [parks]);

  if (parks.length === 0) {
    return (
      <Page title={guide.name}>
        <NoParksYet />
      </Page>
    );
  }
  return (
    <Page hero={<FeaturedCarousel parks={featured} origin={origin} />} refresh={refresh}>
      <ClosuresUnknown />
      <AdvisoryBanner />
      <NextTripCard />
      {cutOff && <LastUpdated />}
      <AfterFirstFrame>
        <ParkShelves origin={origin} />
        <UpcomingEvents />
        <Headlines />
        {guide.sample && <Notice text={t('parks.home.sample')} />}
        {!cutOff && <LastUpdated />}
      </AfterFirstFrame>
    </Page>
  );
}
