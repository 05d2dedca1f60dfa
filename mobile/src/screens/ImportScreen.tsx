// Previews a GPX file or a personal archive, or says why it cannot be opened.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { NothingHere, Page } from '../components/common';
import { ArchivePreview } from '../components/sharing/ArchivePreview';
import { GpxPreview } from '../components/sharing/GpxPreview';
import { WorkMeter } from '../components/sharing/WorkMeter';
import { useWords } from '../hooks/useWords';
import { attempt, describeError } from '../services/prompts';
import { chooseFile, dismissArrival } from '../services/sharing/receiveFile';
import { useAppSelector } from '../store/appStore';
import { selectArrival } from '../store/sharing';

export function ImportScreen() {
  const { t } = useWords();
  const navigation = useNavigation();
  const arrival = useAppSelector(selectArrival);
  useEffect(() => navigation.addListener('beforeRemove', () => void attempt(dismissArrival)), [navigation]);

  if (arrival?.state === 'gpx') return <GpxPreview key={arrival.path} {...arrival} />;
  if (arrival?.state === 'archive') return <ArchivePreview key={arrival.path} archive={arrival.archive} />;
  return (
    <Page title={t('sharing.receive.title')}>
      {arrival?.state === 'reading' && (
        <WorkMeter progress={arrival.progress} label={t('sharing.receive.reading', { name: arrival.name })} />
      )}
      {arrival?.state === 'failed' && (
        <NothingHere
          icon="file-alert-outline"
          title={t('sharing.receive.failed', { name: arrival.name })}
          body={describeError(arrival.error)}
          action={{ label: t('sharing.receive.chooseAnother'), onPress: chooseFile }}
        />
      )}
      {!arrival && (
        <NothingHere
          icon="file-import-outline"
          title={t('sharing.receive.emptyTitle')}
          body={t('sharing.receive.emptyBody')}
          action={{ label: t('sharing.receive.choose'), onPress: chooseFile }}
        />
      )}
    </Page>
  );
}
