// Every kind of record that the console edits.
import type { Entity } from './entity';
import { advisories, events, news } from './notices';
import { packs } from './packs';
import { photos } from './photos';
import { facilities, parks, trails } from './places';
import { weather } from './weather';

export const ENTITIES: Entity[] = [parks, photos, trails, facilities, packs, advisories, news, events, weather];
