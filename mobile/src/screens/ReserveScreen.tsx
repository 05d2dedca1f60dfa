// The agency's reservation site, with its host in the title so that the visitor sees who is asking for their card.
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { reservationHost } from '../components/bulletins/ReserveButton';
import { GlyphButton, MissingPage, NothingHere, Page, Waiting } from '../components/common';
import { links } from '../device/links';
import { WebsiteView } from '../device/WebsiteView';
import type { WebsiteHandle, WebsiteState } from '../device/WebsiteView.types';
import { useOnline } from '../hooks/useOnline';
import { usePark } from '../hooks/usePark';
import { useWords } from '../hooks/useWords';
import { palette } from '../theme';

export function ReserveScreen({ route }: ScreenProps<'Reserve'>) {
  const { t } = useWords();
  const online = useOnline();
  const park = usePark(route.params.parkId);
  const site = useRef<WebsiteHandle>(null);
  const [state, setState] = useState<WebsiteState>();
  const host = park && reservationHost(park);
  if (!park || !host) return <MissingPage />;

  const elsewhere = (
    <NothingHere
      icon="open-in-new"
      title={t('bulletins.reserve.button')}
      body={t('bulletins.reserve.external', { host })}
      action={{ label: t('bulletins.reserve.open'), onPress: () => links.open(park.reservationUrl) }}
    />
  );
  const actions = state?.canGoBack && (
    <GlyphButton icon="undo" label={t('bulletins.reserve.previous')} onPress={() => site.current?.goBack()} />
  );
  return (
    <Page fixed title={state?.host ?? host} actions={actions}>
      {/* Once the site has loaded it stays, so that a moment without signal does not lose a half-made booking. */}
      {online || state ? (
        <WebsiteView
          ref={site}
          url={park.reservationUrl}
          onChange={setState}
          fallback={elsewhere}
          style={styles.site}
        />
      ) : (
        <NothingHere icon="cloud-off-outline" title={t('common.needsConnection')} />
      )}
      {state?.failed && (
        <View style={styles.cover}>
          <NothingHere
            icon="cloud-off-outline"
            title={t(online ? 'bulletins.reserve.failed' : 'common.needsConnection')}
            action={{ label: t('common.retry'), onPress: () => site.current?.reload() }}
          />
        </View>
      )}
      {state?.loading && !state.canGoBack && !state.failed && (
        <View style={styles.cover}>
          <Waiting />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  site: { flex: 1 },
  cover: { position: 'absolute', inset: 0, backgroundColor: palette.page },
});
