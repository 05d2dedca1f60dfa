// Random ids. Hermes has no crypto, so they come from the system.
import { guideSystem } from './guideSystem';

export const newId = (): string => guideSystem.randomUuid().toLowerCase();
