// What a screen shows when it has nothing yet, nothing at all, or a failure.
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../services/prompts';
import { palette, space, type IconName } from '../../theme';
import { ActionButton } from './ActionButton';
import { Glyph } from './Glyph';
import { Txt } from './Txt';

interface NothingHereProps {
  icon: IconName;
  title: string;
  body?: string;
  action?: { label: string; onPress: () => unknown };
}

export function NothingHere({ icon, title, body, action }: NothingHereProps) {
  return (
    <View style={styles.state}>
      <Glyph name={icon} size={48} color={palette.outline} />
      <Txt variant="title" centred>
        {title}
      </Txt>
      {body ? (
        <Txt tone="secondary" centred>
          {body}
        </Txt>
      ) : null}
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

export function Waiting({ label }: { label?: string }) {
  const { t } = useWords();
  return (
    <View style={styles.state} role="status">
      <ActivityIndicator aria-hidden />
      <Txt variant="detail" centred>
        {label ?? t('common.loading')}
      </Txt>
    </View>
  );
}

export function Failure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useWords();
  return (
    <NothingHere
      icon="alert-circle-outline"
      title={t('common.crash.title')}
      body={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingVertical: 32,
    paddingHorizontal: space.gutter,
  },
  action: { marginTop: space.small, paddingHorizontal: 24 },
});
