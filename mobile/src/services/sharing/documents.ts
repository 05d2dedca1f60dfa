// A story as the contents of each thing that can be shared.
import type { GpxInput, KmlInput, VisitPage } from '@guide/core/formats';
import { t } from '../../i18n';
import { dotted, type Wording } from '../../i18n/wording';
import type { Poster, PosterMap } from '../studio/studioProtocol';
import type { Story } from './story';

const figuresLine = ({ figures }: Story) => dotted(...figures.map(({ label, value }) => `${label}: ${value}`));
const trailsLine = ({ trailNames }: Story) =>
  trailNames.length ? `${t('sharing.story.trails')}: ${trailNames.join(', ')}` : '';

/** `parkLink` is where the park can be read about. A link comes last, where no app runs it into other text. */
export function captionOf(story: Story, parkLink: (parkId: string) => string): string {
  const pinned = story.kind === 'waypoint' ? story.sights[0].link : null;
  const link = pinned?.url ?? (story.parks[0] && parkLink(story.parks[0].id));
  const facts = story.kind === 'waypoint' ? pinned?.label : figuresLine(story);
  return [story.title, story.subtitle, story.note.trim(), facts, link].filter(Boolean).join('\n');
}

export const posterOf = (story: Story, map: PosterMap | null): Poster => ({
  title: story.title,
  subtitle: story.subtitle,
  note: story.note,
  brand: story.brand,
  figures: story.figures,
  profile: story.shown.heights,
  photos: story.sights.flatMap(({ photos, pin }) =>
    photos.map(photo => ({ ...photo, pin: story.kind === 'waypoint' ? null : pin })),
  ),
  map,
});

export const gpxOf = ({ title, shown, sights }: Story): GpxInput => ({
  name: title,
  tracks: shown.tracks.map(({ name, activity, points }) => ({
    name,
    points,
    type: { hike: 'hiking', run: 'running', bike: 'cycling' }[activity],
  })),
  waypoints: sights.flatMap(({ place, title: name, note, type }) =>
    place ? [{ lat: place.lat, lng: place.lng, alt: place.elevationM, t: place.t, name, note, type }] : [],
  ),
});

/** Photos are numbered in the story's order, since their own ids and dates are nobody else's business. */
export function kmzOf(story: Story): { kml: KmlInput; photos: { entry: string; path: string }[] } {
  const photos: { entry: string; path: string }[] = [];
  const sights = story.sights.map(sight => ({
    title: sight.title,
    lines: [sight.details, sight.note],
    place: sight.place,
    photos: sight.photos.map(({ path }) => {
      const entry = `photos/${photos.length + 1}.jpg`;
      photos.push({ entry, path });
      return entry;
    }),
  }));
  const lines = [story.subtitle, story.note, figuresLine(story), trailsLine(story)];
  return { kml: { title: story.title, lines, tracks: story.shown.tracks, sights }, photos };
}

export type PagePicture = { map: PosterMap } | { path: string };

export function pageOf(story: Story, map: PosterMap | null, say: Wording): VisitPage<PagePicture> {
  const { language, title, subtitle, note, brand, figures } = story;
  const { heights } = story.shown;
  const [low, high] = [say.height(Math.min(...heights)), say.height(Math.max(...heights))];
  const length = say.distance(story.shown.figures?.distanceM ?? 0);
  return {
    language,
    title,
    subtitle,
    note,
    brand,
    figures,
    map: map && { picture: { map }, label: t('sharing.story.map') },
    profile: heights.length ? { heights, label: t('common.profile', { low, high, length }) } : null,
    trails: { heading: t('sharing.story.trails'), names: story.trailNames },
    seen: {
      heading: t('sharing.story.seen'),
      sights: story.sights.map(({ title, details, note, pin, link, photos }) => ({
        title,
        details,
        note,
        pin,
        link,
        photos: photos.map(({ path }) => ({ path })),
      })),
    },
  };
}
