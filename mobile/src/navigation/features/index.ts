// Every feature of the app.
import { accountFeature } from './account';
import { bulletinsFeature } from './bulletins';
import { friendsFeature } from './friends';
import { guidanceFeature } from './guidance';
import { journalFeature } from './journal';
import { mapFeature } from './map';
import { moreFeature } from './more';
import { packsFeature } from './packs';
import { parksFeature } from './parks';
import { recordingFeature } from './recording';
import { safetyFeature } from './safety';
import { searchFeature } from './search';
import { sharingFeature } from './sharing';
import { tripsFeature } from './trips';
import { waypointsFeature } from './waypoints';

export const FEATURES = [
  accountFeature,
  bulletinsFeature,
  friendsFeature,
  guidanceFeature,
  journalFeature,
  mapFeature,
  moreFeature,
  packsFeature,
  parksFeature,
  recordingFeature,
  safetyFeature,
  searchFeature,
  sharingFeature,
  tripsFeature,
  waypointsFeature,
];
