// Where the terrain page finds each pack's tiles: on the phone if saved, else on our server while online.
import { useMemo } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { packFolder } from '../../services/packs/packFolders';
import { serverAddress } from '../../services/serverClient';
import { useAppSelector } from '../../store/appStore';
import { selectMapPacks } from '../../store/catalogSelectors';
import { selectSavedPacks } from '../../store/packs';
import type { MapPack, Park } from '@guide/core/model';
import type { TileSource } from './terrainMessages';

export function useTileSources(parks: readonly Park[]): TileSource[] {
  const online = useOnline();
  const saved = useAppSelector(selectSavedPacks);
  const published = useAppSelector(selectMapPacks);
  return useMemo(() => {
    const source = ({ bbox, minZoom, maxZoom }: MapPack, template: string) => ({ bbox, minZoom, maxZoom, template });
    const streamed = published.filter(
      pack => online && parks.some(park => park.id === pack.parkId) && !saved.some(({ id }) => id === pack.id),
    );
    return [
      ...streamed.map(pack => source(pack, serverAddress(`/packs/${pack.id}/tiles/{z}/{x}/{y}?v=${pack.version}`))),
      ...saved.map(pack => source(pack, `${packFolder(pack)}/{z}/{x}/{y}.webp`)),
    ];
  }, [online, saved, published, parks]);
}
