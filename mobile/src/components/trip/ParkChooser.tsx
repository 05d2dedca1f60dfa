// A sheet that finds one park by name, place or activity.
import { metresBetween } from '@guide/core/geo';
import type { Park } from '@guide/core/model';
import { useDestinationSearch } from '../../hooks/useDestinationSearch';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { useAppSelector } from '../../store/appStore';
import { selectFavouriteParkIds, selectParksById } from '../../store/catalogSelectors';
import { ItemRow, QueryBox, Sheet, Txt, Waiting } from '../common';
import { mainActivities, parkKind } from '../park/parkLabels';
import { ParkThumb } from '../park/ParkThumb';

const LISTED_MAX = 20;

interface ParkChooserProps {
  /** Those already chosen. */
  except: readonly string[];
  onChoose(park: Park): unknown;
  onClose(): void;
}

export function ParkChooser({ except, onChoose, onClose }: ParkChooserProps) {
  const { t, say } = useWords();
  const { form, change, request, outcome } = useDestinationSearch();
  const parksById = useAppSelector(selectParksById);
  const favourites = useAppSelector(selectFavouriteParkIds);
  const found = outcome?.destinations.flatMap(({ kind, id }) => (kind === 'park' ? id : [])) ?? [];
  const ids = [...new Set([...(form.text ? [] : favourites), ...found])].filter(id => !except.includes(id));
  const parks = ids.slice(0, LISTED_MAX).flatMap(id => parksById.get(id) ?? []);
  return (
    <Sheet visible title={t('trips.park.choose')} onClose={onClose}>
      <QueryBox value={form.text} onChangeText={text => change({ text })} placeholder={t('trips.park.find')} />
      {!outcome && <Waiting />}
      {parks.map(park => (
        <ItemRow
          key={park.id}
          leading={<ParkThumb parkId={park.id} />}
          title={say.prose(park.name)}
          details={dotted(parkKind(park, say), request.origin && say.distance(metresBetween(request.origin, park)))}
          highlight={mainActivities(park, 3, say)}
          onPress={() => {
            onClose();
            return onChoose(park);
          }}
        />
      ))}
      {outcome && parks.length === 0 && (
        <Txt tone="secondary" centred>
          {t('search.none.title')}
        </Txt>
      )}
      {ids.length > LISTED_MAX && (
        <Txt variant="detail" centred>
          {t('trips.typeForMore')}
        </Txt>
      )}
    </Sheet>
  );
}
