// A disclosure put into the visitor's words. Every picture, caption and file is made from one of these.
import { coordinateText, mapLinkTo } from '@guide/core/geo';
import type { Park, TrackActivity } from '@guide/core/model';
import type { Disclosure, Sight, VisitFigures } from '@guide/core/visit';
import { t } from '../../i18n';
import { dotted, type Wording } from '../../i18n/wording';
import { waypointPhotoPath, waypointThumbPath } from '../waypointFiles';

/** What is known of the thing shared, apart from its tracks and waypoints. */
export interface Heading {
  kind: 'track' | 'waypoint' | 'visit';
  /** The visitor's own words for this recap, used as they are. */
  ownTitle: string | null;
  /** A track's or trip's name, which tends to name the park. */
  name: string | null;
  note: string;
  activity: TrackActivity | null;
  /** Both blank where the day is not known. */
  startDate: string;
  endDate: string;
}

export interface StoryContext {
  say: Wording;
  brand: string;
  findPark(parkId: string | null): Park | undefined;
  zoneOf(park: Park | undefined): string;
}

export type Story = ReturnType<typeof tellStory>;

export function visitTitle(
  { ownTitle, name, startDate, endDate }: Pick<Heading, 'ownTitle' | 'name' | 'startDate' | 'endDate'>,
  park: Park | undefined,
  say: Wording,
): string {
  if (ownTitle || name) return ownTitle || name || '';
  return park
    ? t('sharing.story.dayAt', { park: say.prose(park.name) })
    : t(startDate === endDate ? 'sharing.story.dayOut' : 'sharing.story.daysOut');
}

/** The names that a subtitle adds. A sample park is always named, so that it is marked as one. */
export const parksUnsaidBy = (title: string, parks: Park[], say: Wording) =>
  parks.filter(park => park.sample || !title.includes(say.prose(park.name))).map(park => say.parkName(park));

export const datesOf = ({ startDate, endDate }: Pick<Heading, 'startDate' | 'endDate'>, say: Wording) =>
  startDate === endDate ? startDate && say.date(startDate) : `${say.monthDay(startDate)} – ${say.date(endDate)}`;

export const figureItems = (figures: VisitFigures | null, photoCount: number, say: Wording) =>
  [
    figures && { value: say.distance(figures.distanceM), label: t('common.stats.distance') },
    figures?.elapsedS && { value: say.duration(figures.elapsedS), label: t('common.stats.time') },
    figures?.climbM && { value: say.height(figures.climbM), label: t('common.stats.climb') },
    photoCount && { value: String(photoCount), label: t('sharing.story.photos', { count: photoCount }) },
  ].filter(item => !!item);

export function tellSight(
  { id, title, type, note, photos, parkId, place }: Sight,
  pin: number | null,
  context: StoryContext,
) {
  const { say } = context;
  const park = context.findPark(parkId);
  const kind = type === 'other' ? '' : say.code('waypoint', type);
  const where = dotted(park && say.parkName(park), place?.trailName);
  return {
    title,
    type,
    note,
    place,
    pin,
    kind,
    where,
    details: dotted(kind, where, place?.t ? say.dateTime(place.t, context.zoneOf(park)) : null),
    link: place && { url: mapLinkTo(place), label: coordinateText(place) },
    photos: photos.map(photo => ({
      path: waypointPhotoPath(id, photo.id),
      thumbPath: waypointThumbPath(id, photo.id),
    })),
  };
}

export function tellStory(heading: Heading, shown: Disclosure, trailNames: string[], context: StoryContext) {
  const { say, brand } = context;
  const parks = shown.parkIds.map(context.findPark).filter(park => park !== undefined);
  // Pinned sights come first, so their numbers have no gaps that would count the others.
  const sights = shown.sights.map((sight, index) => tellSight(sight, sight.place && index + 1, context));
  const only = heading.kind === 'waypoint' ? sights[0] : undefined;
  const showsPlace = shown.tracks.length > 0 || parks.length > 0;
  const title = only?.title ?? visitTitle({ ...heading, name: showsPlace ? heading.name : null }, parks[0], say);

  const photoCount = sights.reduce((count, sight) => count + sight.photos.length, 0);
  return {
    kind: heading.kind,
    language: say.language,
    brand,
    title,
    shown,
    parks,
    sights,
    trailNames,
    note: only?.note ?? heading.note,
    subtitle: only
      ? dotted(only.kind, only.where, datesOf(heading, say))
      : dotted(
          heading.activity && say.code('track', heading.activity),
          ...parksUnsaidBy(title, parks, say),
          datesOf(heading, say),
        ),
    figures: only
      ? [
          only.place?.elevationM != null && {
            value: say.height(only.place.elevationM),
            label: t('sharing.story.elevation'),
          },
          only.link && { value: only.link.label.replace(',', ', '), label: t('sharing.story.coordinates') },
        ].filter(item => !!item)
      : figureItems(shown.figures, photoCount, say),
  };
}
