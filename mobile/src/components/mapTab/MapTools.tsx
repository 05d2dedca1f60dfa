// The Map tab's tools and the sheets that they open, which open and close without redrawing the map.
import type { LatLng } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords';
import { sharePosition } from '../../services/sharing/sharePosition';
import { captureWaypoint } from '../../services/waypoints/capture';
import { useSheet } from '../common';
import { FindWaySheet } from '../guidance/FindWaySheet';
import type { SceneView } from '../map/scene';
import { LayersSheet } from './LayersSheet';
import { PlacesInViewSheet } from './PlacesInViewSheet';
import { ToolRail, type MapTool } from './ToolRail';

interface MapToolsProps {
  height: number;
  view: SceneView | undefined;
  from: LatLng | null;
}

export function MapTools({ height, view, from }: MapToolsProps) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const [layersSheet, listSheet, waySheet] = [useSheet(), useSheet(), useSheet()];
  const tools: MapTool[] = [
    { icon: 'layers', label: t('map.tools.layers'), active: layersSheet.props.visible, onPress: layersSheet.open },
    {
      icon: 'camera',
      label: t('map.tools.photo'),
      spoken: t('map.tools.photoSpoken'),
      vital: true,
      onPress: () => captureWaypoint(() => navigate('NewWaypoint')),
    },
    {
      icon: 'sign-direction',
      label: t('map.tools.guide'),
      vital: true,
      active: waySheet.props.visible,
      onPress: waySheet.open,
    },
    { icon: 'compass', label: t('map.tools.compass'), onPress: () => navigate('Compass') },
    { icon: 'share-variant', label: t('map.tools.share'), spoken: t('map.tools.shareSpoken'), onPress: sharePosition },
  ];

  return (
    <>
      <ToolRail tools={tools} height={height} />
      <LayersSheet {...layersSheet.props} onList={() => [layersSheet.close(), listSheet.open()]} />
      {listSheet.props.visible && view && (
        <PlacesInViewSheet
          view={view}
          from={from}
          onClose={listSheet.close}
          onPick={target => [listSheet.close(), navigate('Map', target)]}
        />
      )}
      <FindWaySheet {...waySheet.props} />
    </>
  );
}
