// Map packs, for screens.
import { savedPacks } from '../services/packs/savedPacks';
import { mirror } from './appStore';

export const selectSavedPacks = mirror('savedPacks', savedPacks);
