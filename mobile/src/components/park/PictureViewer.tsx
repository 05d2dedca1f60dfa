// A screen of pictures at full size, to swipe through and zoom.
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { GlyphButton, Page } from '../common';
import { Pager } from './Pager';
import { ZoomView } from './ZoomView';

interface PictureViewerProps<Item> {
  title: string;
  items: Item[];
  page: number;
  onPageChange(page: number): void;
  renderPicture(item: Item): ReactElement;
  /** Shown under the picture. */
  children?: ReactNode;
}

export function PictureViewer<Item extends { id: string }>({
  title,
  renderPicture,
  children,
  ...pager
}: PictureViewerProps<Item>) {
  const { t } = useWords();
  const [zoomedPage, setZoomedPage] = useState<number>();
  if (zoomedPage !== undefined && zoomedPage !== pager.page) setZoomedPage(undefined);
  const zoomed = zoomedPage === pager.page;
  const setZoomed = (on: boolean) => setZoomedPage(on ? pager.page : undefined);
  const zoomButton = (
    <GlyphButton
      icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      label={t(zoomed ? 'parks.gallery.zoomOut' : 'parks.gallery.zoomIn')}
      onPress={() => setZoomed(!zoomed)}
    />
  );
  return (
    <Page fixed title={title} actions={zoomButton}>
      <Pager
        {...pager}
        locked={zoomed}
        style={styles.fill}
        renderPage={item => (
          <ZoomView zoomed={zoomed && item === pager.items[pager.page]} onZoomChange={setZoomed}>
            {renderPicture(item)}
          </ZoomView>
        )}
      />
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
