// Opens a park's reservation site. A park with none has no button.
import type { Park } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { hostOf } from '../../device/urls';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Txt } from '../common';

/** Blank unless the address is https. */
export const reservationHost = ({ reservationUrl: url }: Park) => (/^https:/i.test(url) ? hostOf(url) : '');

export function ReserveButton({ park, style }: { park: Park; style?: StyleProp<ViewStyle> }) {
  const { t } = useWords();
  const online = useOnline();
  const navigation = useNavigation();
  if (!reservationHost(park)) return null;
  return (
    <View style={[styles.reserve, style]}>
      <ActionButton
        kind="outline"
        icon="tent"
        label={t('bulletins.reserve.button')}
        disabled={!online}
        onPress={() => navigation.navigate('Reserve', { parkId: park.id })}
      />
      {!online && (
        <Txt variant="small" tone="warning" centred>
          {t('common.needsConnection')}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ reserve: { flexGrow: 1, minWidth: '40%', maxWidth: '100%', gap: 2 } });
