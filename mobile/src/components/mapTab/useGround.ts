// Which map lies under the scene, and whether the ground in view is saved.
import { bboxContains } from '@guide/core/geo';
import type { Park } from '@guide/core/model';
import { useOnline } from '../../hooks/useOnline';
import { useAppSelector } from '../../store/appStore';
import { selectMapChoices } from '../../store/mapSelectors';
import { selectSavedPacks } from '../../store/packs';
import type { SceneView } from '../map/scene';

export function useGround(view: SceneView | undefined, parksInView: readonly Park[]) {
  const online = useOnline();
  const choice = useAppSelector(state => selectMapChoices(state).ground);
  const packs = useAppSelector(selectSavedPacks);
  const close = !!view && parksInView.length > 0;
  const saved = close && packs.some(pack => bboxContains(pack.bbox, view.center));
  return {
    // Terrain draws first, as it needs nothing, and the base map takes over once the view is known.
    base: online && !!view && (choice === 'base' || (choice === 'auto' && !saved)),
    status: saved ? ('saved' as const) : close ? ('unsaved' as const) : null,
  };
}
