// Takes a subject and the visitor's choices through the privacy gate, to a story and its picture.
import type { Waypoint } from '@guide/core/model';
import { disclosing, type ShareChoices } from '@guide/core/visit';
import { files } from '../../device/files';
import { newId } from '../../device/newId';
import { catalog } from '../catalog';
import { connection } from '../connection';
import { inSlices, stretchOf, type OnProgress } from '../inSlices';
import { trailsWalked, withPoints } from '../journal/recap';
import { packFolder } from '../packs/packFolders';
import { savedPacks } from '../packs/savedPacks';
import { loadParkNetwork, loadParkSegments } from '../parkLines';
import { waypointRecords } from '../records';
import { serverAddress } from '../serverClient';
import { runInStudio } from '../studio/studio';
import type { PictureShape, PosterMap, PosterTiles } from '../studio/studioProtocol';
import { waypointPhotoPath } from '../waypointFiles';
import { posterOf } from './documents';
import { posterMapOf } from './posterMap';
import { tellStory, type Story } from './story';
import { storyContext } from './storyContext';
import { sourcesOf, withoutLeftOut, type Subject } from './subjects';
import { withRoute, type ShareSources } from './waitingShares';

export interface DraftChoices extends ShareChoices {
  leftOutIds: string[];
}

export interface Draft {
  story: Story;
  map: PosterMap | null;
  sources: ShareSources;
}

/** A waypoint restored from a backup may not have its photos yet. */
async function withPhotosOnDisk(waypoint: Waypoint): Promise<Waypoint> {
  const found = await Promise.all(waypoint.photos.map(photo => files.exists(waypointPhotoPath(waypoint.id, photo.id))));
  return { ...waypoint, photos: waypoint.photos.filter((_, index) => found[index]) };
}

/** The park's saved pack, or with a connection the one on our server. */
function tilesOf(parkId: string): PosterTiles[] {
  const saved = savedPacks.get().find(pack => pack.parkId === parkId);
  const pack = saved ?? (connection.get().online && catalog.get().mapPacks.find(each => each.parkId === parkId));
  if (!pack) return [];
  const { id, version, bbox, minZoom, maxZoom } = pack;
  const url = saved ? undefined : serverAddress(`/packs/${id}/tiles/{tile}?v=${version}`);
  return [{ folder: `${saved ? '' : 'tmp/'}${packFolder(pack)}`, url, bbox, minZoom, maxZoom }];
}

export async function draftShare(subject: Subject, choices: DraftChoices, onProgress?: OnProgress): Promise<Draft> {
  const waypoints = await Promise.all(withoutLeftOut(subject.waypoints, choices.leftOutIds).map(withPhotosOnDisk));
  const others = waypointRecords.get().filter(({ id }) => !waypoints.some(sent => sent.id === id));
  const tracks = await withPoints(subject.tracks);
  const parkIds = new Set(tracks.flatMap(track => track.parkId ?? []));
  const { parks, facilities: sites } = catalog.get();
  const ground = { parks, sites, networks: await Promise.all([...parkIds].map(loadParkNetwork)) };
  const shown = await inSlices(
    disclosing({ tracks, waypoints, others }, choices, ground),
    stretchOf(onProgress, 0.3, 0.9),
  );
  const context = storyContext();
  const story = tellStory(subject.heading, shown, await trailsWalked(shown.outline, shown.parkIds), context);
  const segments = (await Promise.all(shown.parkIds.map(loadParkSegments))).flat();
  const packs = shown.parkIds.flatMap(tilesOf);
  return {
    story,
    map: posterMapOf(story, segments, packs, context.say),
    sources: withRoute(sourcesOf(tracks, subject.waypoints), shown.outline),
  };
}

/** Gives the picture's path, which is the caller's to remove. */
export async function drawPicture({ story, map }: Draft, shape: PictureShape): Promise<string> {
  const [picture] = await runInStudio({ kind: 'poster', poster: posterOf(story, map), shape });
  const path = `tmp/picture-${newId()}.jpg`;
  await files.writeBase64(path, picture.base64);
  return path;
}
