// How much room maps and cached pictures take.
import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect } from 'react';
import { files } from '../../device/files';
import { useLoaded } from '../../hooks/useLoaded';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { totalBytesOf } from '../../services/packs/packStatus';
import { clearPictureCache, pictureCacheBytes } from '../../services/pictureCache';
import { askYesOrNo } from '../../services/prompts';
import { useAppSelector } from '../../store/appStore';
import { selectSavedPacks } from '../../store/packs';
import { ActionButton, ItemRow } from '../common';

export function StorageRows() {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const packs = useAppSelector(selectSavedPacks);
  const sizes = useLoaded(() => Promise.all([pictureCacheBytes(), files.freeBytes()]), []);
  useEffect(() => navigation.addListener('focus', () => startTransition(sizes.retry)), [navigation, sizes.retry]);
  const [cached, free] = sizes.value?.map(say.bytes) ?? [];

  async function clear() {
    if (
      !(await askYesOrNo({ title: t('more.storage.clear'), body: t('more.storage.clearBody'), yes: t('common.clear') }))
    )
      return;
    await clearPictureCache(packs.map(pack => pack.parkId));
    sizes.retry();
  }

  return (
    <>
      <ItemRow
        icon="map-check"
        title={t('more.storage.maps')}
        details={dotted(say.bytes(totalBytesOf(packs)), free && t('more.storage.free', { size: free }))}
        onPress={() => navigation.navigate('Packs')}
      />
      <ItemRow icon="image-multiple-outline" title={t('more.storage.cache')} details={cached ?? t('common.loading')} />
      <ActionButton kind="quiet" label={t('more.storage.clear')} onPress={clear} />
    </>
  );
}
