// All of the app's strings, a file a feature.
import { account } from './account';
import { bulletins } from './bulletins';
import { codes } from './codes';
import { common } from './common';
import { friends } from './friends';
import { guidance } from './guidance';
import { journal } from './journal';
import { map } from './map';
import { more } from './more';
import { packs } from './packs';
import { parks } from './parks';
import { recording } from './recording';
import { safety } from './safety';
import { search } from './search';
import { sharing } from './sharing';
import { trips } from './trips';
import { waypoints } from './waypoints';

export const allStrings = {
  account,
  bulletins,
  codes,
  common,
  friends,
  guidance,
  journal,
  map,
  more,
  packs,
  parks,
  recording,
  safety,
  search,
  sharing,
  trips,
  waypoints,
};
