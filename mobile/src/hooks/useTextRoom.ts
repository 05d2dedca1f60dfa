// How much room text has, given the screen and the visitor's text size.
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../device/useTextScale';

export { useTextScale };

export const FULL_TEXT_SCALE = 2;

/** How far the text inside may grow with the phone's text size. Sheets are drawn outside it, and grow in full. */
export const TextScaleLimit = createContext(FULL_TEXT_SCALE);

/** In points of text at its usual size. Below it a long word no longer fits between an icon and a chevron. */
const ROOMY_WIDTH = 240;

/** True when words need the whole width, so that what usually stands beside them must go above them, or go. */
export function useIsCramped(): boolean {
  const scale = Math.min(useTextScale(), useContext(TextScaleLimit));
  return useWindowDimensions().width / scale < ROOMY_WIDTH;
}
