// One-tap sharing of a waypoint: its photos and a caption that says no more than its privacy allows.
import { finish, safeFileName } from '@guide/core/formats';
import type { Waypoint } from '@guide/core/model';
import { disclosing } from '@guide/core/visit';
import { captionOf } from './documents';
import { linkTo } from './shareLink';
import { shareOut } from './shareOut';
import { tellStory, type Story } from './story';
import { storyContext } from './storyContext';
import { sourcesOf, waypointSubject } from './subjects';

export const storyCaption = (story: Story) => captionOf(story, parkId => linkTo('park', parkId));

function waypointStory(waypoint: Waypoint): Story {
  const subject = waypointSubject(waypoint);
  const shown = finish(
    disclosing({ tracks: [], waypoints: subject.waypoints }, { limit: 'exact', trimEnds: true }, { parks: [] }),
  );
  return tellStory(subject.heading, shown, [], storyContext());
}

export const waypointCaption = (waypoint: Waypoint): string => storyCaption(waypointStory(waypoint));

/** Stored photos are already free of metadata, so they go as they are. */
export function shareWaypoint(waypoint: Waypoint) {
  const story = waypointStory(waypoint);
  const { photos } = story.sights[0];
  return shareOut({
    title: story.title,
    text: storyCaption(story),
    files: photos.map(({ path }, index) => ({
      path,
      mimeType: 'image/jpeg',
      name: safeFileName(story.title, index ? `${index + 1}.jpg` : 'jpg'),
    })),
    sources: sourcesOf([], [waypoint]),
  });
}
