// The packs that are whole on this phone.
import type { MapPack } from '@guide/core/model';
import { persisted } from '../persisted';

export const savedPacks = persisted<MapPack[]>('savedPacks', []);
