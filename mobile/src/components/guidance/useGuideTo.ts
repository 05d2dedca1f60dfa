// Starts guidance and opens the map.
import { useNavigation } from '@react-navigation/native';
import type { WayGoal } from '../../services/guidance/state';
import { startGuidance } from '../../services/guide';

export function useGuideTo() {
  const { navigate } = useNavigation();
  return async (goal: WayGoal) => {
    await startGuidance(goal);
    navigate('Map');
  };
}
