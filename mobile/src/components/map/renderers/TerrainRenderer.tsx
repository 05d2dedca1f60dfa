// Draws a scene on our own tiles, sending the terrain page only what has changed.
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmbeddedPage } from '../../../device/EmbeddedPage';
import type { EmbeddedPageHandle } from '../../../device/EmbeddedPage.types';
import { terrainPage } from '../../../generated/terrainPage';
import { describeError, toast } from '../../../services/prompts';
import type { RendererProps, SceneCamera, SceneLayer } from '../scene';
import { layersMessage, type FromTerrain, type TileSource, type ToTerrain } from '../terrainMessages';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function TerrainRenderer({
  tiles,
  layers,
  camera,
  dot,
  insets,
  interactive,
  label,
  ...on
}: RendererProps & { tiles: TileSource[] }) {
  const page = useRef<EmbeddedPageHandle<ToTerrain>>(null);
  /** Counts loads: after the system kills the page, a blank one needs everything again. */
  const [loads, setLoads] = useState(0);
  /** With the load that got them, since an effect of an earlier render can run after the page has become ready. */
  const sent = useRef<{ loads: number; layers: readonly SceneLayer[] }>(null);
  const shown = useRef<{ asked: SceneCamera; view?: SceneCamera }>(null);

  useEffect(() => page.current?.post({ kind: 'ground', tiles, interactive }), [loads, tiles, interactive]);

  useEffect(() => {
    if (loads === 0) return;
    const left = shown.current?.asked === camera && shown.current.view;
    page.current?.post(left ? { kind: 'camera', camera: left, insets: NO_INSETS } : { kind: 'camera', camera, insets });
    if (!left) shown.current = { asked: camera };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a card that opens must not move the map
  }, [loads, camera]);

  useEffect(() => {
    const message = layersMessage(sent.current?.loads === loads ? sent.current.layers : [], layers);
    sent.current = { loads, layers };
    if (message && loads > 0) page.current?.post(message);
  }, [loads, layers]);

  useEffect(() => page.current?.post({ kind: 'dot', dot }), [loads, dot]);

  function receive(message: FromTerrain) {
    switch (message.kind) {
      case 'view':
        if (shown.current) shown.current.view = { center: message.view.center, zoom: message.view.zoom };
        return on.onViewChange?.(message.view);
      case 'line':
        return on.onLinePress
          ? on.onLinePress(message.id, message.layerId, message.place)
          : on.onPress?.(message.place);
      case 'pin':
        return on.onPinPress?.(message.id, message.layerId);
      case 'press':
        return on.onPress?.(message.place);
      case 'longPress':
        return on.onLongPress?.(message.place);
      case 'drag':
        return on.onDrag?.();
    }
  }

  return (
    <EmbeddedPage<ToTerrain, FromTerrain>
      ref={page}
      name="terrain"
      html={terrainPage}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      onMessage={receive}
      onError={error => toast(describeError(error))}
      onReady={() => setLoads(count => count + 1)}
    />
  );
}
