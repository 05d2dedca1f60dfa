// Says whether one track, waypoint or trip is backed up. A visitor who has no account sees nothing.
import type { Owned } from '@guide/core/model';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { describeRefusal } from '../../services/account/refusals';
import { selectRefusal, selectSignedInUser } from '../../store/account';
import { useAppSelector } from '../../store/appStore';
import { palette, space } from '../../theme';
import { Glyph, Txt } from '../common';

const LOOKS = {
  safe: { icon: 'cloud-check-outline', tone: 'accent' },
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  refused: { icon: 'cloud-alert', tone: 'destructiveText' },
  phoneOnly: { icon: 'cloud-off-outline', tone: 'secondary' },
  signedOut: { icon: 'cloud-off-outline', tone: 'warning' },
} as const;

function standingOf({ userId, synced }: Owned, signedInId: string | undefined, refused: boolean): keyof typeof LOOKS {
  if (userId === null) return 'phoneOnly';
  if (synced) return 'safe';
  if (userId !== signedInId) return 'signedOut';
  return refused ? 'refused' : 'waiting';
}

/** `inList` leaves out the cause of a refusal, which the item's own page gives. */
export function BackupMark({ record, inList }: { record: Owned; inList?: boolean }) {
  const { t } = useWords();
  const user = useAppSelector(selectSignedInUser);
  const refusal = useAppSelector(state => selectRefusal(state, record));
  if (!user && record.userId === null) return null;
  const standing = standingOf(record, user?.id, refusal !== undefined);
  const { icon, tone } = LOOKS[standing];
  const brief = inList && (standing === 'refused' || standing === 'signedOut');
  return (
    <View style={styles.mark}>
      <Glyph name={icon} size={inList ? 15 : 18} color={palette[tone]} />
      <Txt variant="detail" tone={tone} style={styles.text}>
        {brief
          ? t('account.mark.not')
          : t(`account.mark.${standing}`, { cause: refusal ? describeRefusal(refusal) : '' })}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  text: { flex: 1 },
});
