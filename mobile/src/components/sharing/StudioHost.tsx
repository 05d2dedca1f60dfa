// Keeps the hidden drawing page mounted from its first job on.
import { useRef } from 'react';
import { EmbeddedPage } from '../../device/EmbeddedPage';
import type { EmbeddedPageHandle } from '../../device/EmbeddedPage.types';
import { studioPage } from '../../generated/studioPage';
import { studioLink } from '../../services/studio/studio';
import type { FromStudio, ToStudio } from '../../services/studio/studioProtocol';
import { useAppSelector } from '../../store/appStore';
import { selectStudioGeneration } from '../../store/sharing';

export function StudioHost() {
  const page = useRef<EmbeddedPageHandle<ToStudio>>(null);
  const generation = useAppSelector(selectStudioGeneration);
  if (generation === 0) return null;
  return (
    <EmbeddedPage<ToStudio, FromStudio>
      key={generation}
      ref={page}
      hidden
      name="studio"
      html={studioPage}
      onReady={() => studioLink.ready(message => page.current?.post(message))}
      onMessage={studioLink.receive}
      onError={studioLink.failed}
    />
  );
}
