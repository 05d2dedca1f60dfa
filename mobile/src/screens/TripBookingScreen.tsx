// Staying the night: Reserve, then the confirmation number and the campsite, which becomes a place on the map.
import { BookingSchema, type Trip } from '@guide/core/model';
import { campsitePlaceOf } from '@guide/core/trip';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ReserveButton, reservationHost } from '../components/bulletins/ReserveButton';
import { ActionButton, BoundField, Group, MissingPage, Page, Txt } from '../components/common';
import { GuideButton } from '../components/guidance/GuideButton';
import { SceneMap } from '../components/map/SceneMap';
import { campsitePin } from '../components/trip/planScene';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useTrip } from '../hooks/useTrip';
import { useWords } from '../hooks/useWords';
import { findPark } from '../services/catalog';
import { placeOnly } from '../services/trips/stops';
import { changeTrip } from '../services/trips/tripEdits';
import { useAppSelector } from '../store/appStore';
import { selectFacilities } from '../store/catalogSelectors';
import { radius } from '../theme';

const SITE_ZOOM = 16;

export function TripBookingScreen({ route }: ScreenProps<'TripBooking'>) {
  const trip = useTrip(route.params.tripId);
  return trip ? <BookingForm trip={trip} /> : <MissingPage />;
}

function BookingForm({ trip }: { trip: Trip }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const facilities = useAppSelector(selectFacilities);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: valibotResolver(BookingSchema),
    defaultValues: trip.booking,
  });
  const [campsite = '', placed = null] = useWatch({ control, name: ['campsite', 'place'] });
  const release = useLeaveGuard(formState.isDirty);
  const parks = trip.parkIds.flatMap(id => findPark(id) ?? []);
  const place = campsitePlaceOf({ ...trip, booking: { ...trip.booking, campsite, place: placed } }, facilities);
  const campground = facilities.find(({ parkId, type }) => type === 'campground' && trip.parkIds.includes(parkId));
  const { lat, lng } = place ?? campground ?? parks[0] ?? { lat: 0, lng: 0 };
  const zoom = place || campground ? SITE_ZOOM : SITE_ZOOM - 3;
  const camera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);
  const isPlaced = place !== null;
  const layers = useMemo(
    () => [{ id: 'campsite', pins: isPlaced ? [campsitePin({ lat, lng })] : [] }],
    [isPlaced, lat, lng],
  );

  const edit = { shouldDirty: true };
  function pickSite(pinId: string) {
    const site = facilities.find(({ id }) => id === pinId);
    if (!site) return;
    if (site.type === 'campsite' && site.name) setValue('campsite', site.name, edit);
    setValue('place', placeOnly(site), edit);
  }
  const save = handleSubmit(async booking => {
    await changeTrip(trip.id, current => ({ ...current, booking }));
    release();
    navigation.goBack();
  });

  return (
    <Page title={t('trips.booking.title')} footer={<ActionButton label={t('common.save')} onPress={save} />}>
      {parks.map(park => (
        <Group key={park.id} title={say.parkName(park)}>
          {reservationHost(park) ? (
            <ReserveButton park={park} />
          ) : (
            <Txt variant="detail">{t('trips.booking.noReservations')}</Txt>
          )}
        </Group>
      ))}
      <Group title={t('trips.booking.yours')}>
        <BoundField
          control={control}
          name="confirmation"
          label={t('trips.booking.confirmation')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <BoundField
          control={control}
          name="campsite"
          label={t('trips.booking.campsite')}
          autoCorrect={false}
          onChange={() => setValue('place', null, edit)}
        />
        {parks.length > 0 && (
          <>
            <Txt variant="detail" tone={place ? 'accent' : 'secondary'}>
              {t(place ? 'trips.booking.onMap' : campsite.trim() ? 'trips.booking.notOnMap' : 'trips.booking.orTap')}
            </Txt>
            <View style={styles.map}>
              <SceneMap
                layers={layers}
                camera={camera}
                label={t('trips.booking.map')}
                onPress={at => setValue('place', placeOnly(at), edit)}
                onPinPress={pickSite}
              />
            </View>
          </>
        )}
        {place && <GuideButton kind="outline" target={{ name: t('trips.booking.myCampsite'), ...place }} />}
        <BoundField control={control} name="note" label={t('trips.stop.note')} multiline />
      </Group>
    </Page>
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: radius.card, overflow: 'hidden' } });
