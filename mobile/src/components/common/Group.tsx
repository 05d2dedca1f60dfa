// A part of a page under a small tracked label, with an optional link at its right.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '../../theme';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface GroupProps {
  title: string;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

export function Group({ title, action, children }: GroupProps) {
  return (
    <View style={styles.group}>
      <View style={styles.head}>
        <Txt variant="label" style={styles.title}>
          {title}
        </Txt>
        {action && (
          <Tap onPress={action.onPress} aria-label={`${action.label}: ${title}`} style={styles.action}>
            <Txt variant="detail" tone="accent">
              {action.label}
            </Txt>
          </Tap>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10, marginTop: space.tight },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  title: { flex: 1 },
  action: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '50%',
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
