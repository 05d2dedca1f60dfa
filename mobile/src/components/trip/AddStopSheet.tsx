// Finds a park's parking, trails and places, or one of the visitor's waypoints, to add to a day.
import { nearestFirst } from '@guide/core/geo';
import { isPlaced, TRAILHEAD_TYPES, type Facility, type Trip } from '@guide/core/model';
import { foldedWords } from '@guide/core/search';
import { useState } from 'react';
import { useParkNetwork } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { findPark } from '../../services/catalog';
import { parkOfDay, stopFrom, type StopSource } from '../../services/trips/stops';
import { saveStop } from '../../services/trips/tripEdits';
import { whereSiteLies, type Bearings } from '../../services/trips/whereSiteLies';
import { useAppSelector } from '../../store/appStore';
import { selectParkFacilities, selectParkTrails } from '../../store/catalogSelectors';
import { selectWaypoints } from '../../store/recordSelectors';
import { FACILITY_LOOKS, WAYPOINT_ICONS, type IconName } from '../../theme';
import { Glyph, ItemRow, Pill, PillRow, QueryBox, Sheet, Txt } from '../common';
import { trailFacts } from '../trail/trailLabels';
import { ParkPills } from './ParkPills';

const SHELVES = ['parking', 'trails', 'places', 'waypoints'] as const;
const LISTED_MAX = 30;

interface Candidate extends StopSource {
  icon: IconName;
  title: string;
  details(): string;
}

const isStartingPlace = ({ type }: Facility) => TRAILHEAD_TYPES.includes(type);

const plain = (text: string) => foldedWords(text).join(' ');

export function AddStopSheet({ trip, day, onClose }: { trip: Trip; day: number; onClose(): void }) {
  const { t, say } = useWords();
  const [parkId, setParkId] = useState(parkOfDay(trip, day));
  const [chosenShelf, setShelf] = useState<(typeof SHELVES)[number]>();
  const [query, setQuery] = useState('');
  const network = useParkNetwork(parkId);
  const trails = useAppSelector(state => selectParkTrails(state, parkId));
  const last = trip.stops.filter(stop => stop.day === day && stop.parkId === parkId && stop.points.length > 0).pop();
  const place = last?.points.at(last.thereAndBack ? 0 : -1) ?? findPark(parkId);
  const from: Bearings | undefined = place && { place, of: last ? 'stop' : 'park' };
  const parkFacilities = useAppSelector(state => selectParkFacilities(state, parkId));
  const facilities = place ? nearestFirst(place, parkFacilities) : parkFacilities;
  const waypoints = useAppSelector(selectWaypoints).filter(
    waypoint => isPlaced(waypoint) && waypoint.parkId === parkId,
  );

  const site = (facility: Facility): Candidate => ({
    ...{
      kind: 'facility',
      id: facility.id,
      icon: FACILITY_LOOKS[facility.type].icon,
      title: say.facilityName(facility),
    },
    details: () =>
      dotted(
        facility.name && say.code('facility', facility.type),
        from && whereSiteLies(facility, facility.name ? undefined : network, from, say),
      ),
  });
  const shelves: Record<(typeof SHELVES)[number], Candidate[]> = {
    parking: facilities.filter(isStartingPlace).map(site),
    trails: trails.map(trail => ({
      kind: 'trail',
      id: trail.id,
      icon: 'hiking',
      title: trail.name,
      details: () => trailFacts(trail, say),
    })),
    places: facilities
      .filter(facility => !isStartingPlace(facility))
      .sort((a, b) => Number(a.type === 'campsite') - Number(b.type === 'campsite'))
      .map(site),
    waypoints: waypoints.map(({ id, type, title, createdAt, undated }) => ({
      kind: 'waypoint',
      id,
      title,
      icon: WAYPOINT_ICONS[type],
      details: () => (undated ? '' : say.date(createdAt)),
    })),
  };
  const stocked = SHELVES.filter(name => shelves[name].length > 0);
  const dayHasBegun = trip.stops.some(stop => stop.day === day);
  const shelf =
    stocked.find(name => name === chosenShelf) ??
    stocked.find(name => !dayHasBegun || name !== 'parking') ??
    stocked.at(0);
  const wanted = plain(query);
  const found = wanted
    ? Object.values(shelves)
        .flat()
        .filter(({ title }) => plain(title).includes(wanted))
    : shelf
      ? shelves[shelf]
      : [];

  async function add(source: StopSource) {
    onClose();
    await saveStop(trip.id, { ...(await stopFrom(source)), day });
  }

  return (
    <Sheet visible title={t('trips.add.stop')} onClose={onClose}>
      <ParkPills parkIds={trip.parkIds} value={parkId} onChange={setParkId} />
      {stocked.length > 0 && <QueryBox value={query} onChangeText={setQuery} placeholder={t('trips.add.find')} />}
      {!wanted && (
        <PillRow>
          {stocked.map(name => (
            <Pill key={name} label={t(`trips.add.${name}`)} on={name === shelf} onPress={() => setShelf(name)} />
          ))}
        </PillRow>
      )}
      {found.slice(0, LISTED_MAX).map(({ details, ...item }) => (
        <ItemRow
          key={item.id}
          icon={item.icon}
          title={item.title}
          details={details()}
          trailing={<Glyph name="plus" />}
          onPress={() => add(item)}
        />
      ))}
      {found.length === 0 && (
        <Txt tone="secondary" centred>
          {t(wanted ? 'trips.add.noMatch' : 'trips.add.nothing')}
        </Txt>
      )}
      {found.length > LISTED_MAX && (
        <Txt variant="detail" centred>
          {t('trips.typeForMore')}
        </Txt>
      )}
    </Sheet>
  );
}
