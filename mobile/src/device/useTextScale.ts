// How much the visitor has enlarged text in the phone's settings: 2 is 200%.
import { useWindowDimensions } from 'react-native';

export const useTextScale = (): number => useWindowDimensions().fontScale;
