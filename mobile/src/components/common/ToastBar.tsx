// A brief message, placed where it covers no control: above the screen's foot, or at the top if there is no room.
import { useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openToast, toastClearance, toastObstacles, type Toast } from '../../services/prompts';
import { palette, TOUCH_SIZE } from '../../theme';
import { Txt } from './Txt';

/** Long enough to read it twice. */
const readingTimeMs = (text: string) => 2500 + text.length * 60;
const ROOM = 100;

export function ToastBar({ text, action }: Toast) {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const tabBarHeight = useSyncExternalStore(toastClearance.subscribe, toastClearance.get);
  const obstacles = useSyncExternalStore(toastObstacles.subscribe, toastObstacles.get);
  const bottom = tabBarHeight + Math.max(0, ...obstacles.map(obstacle => obstacle.height));
  const atTop = bottom > height - top - ROOM;
  return (
    <Portal>
      <Snackbar
        visible
        duration={readingTimeMs(text)}
        onDismiss={() => openToast.set(null)}
        action={action && { ...action, textColor: palette.primary, contentStyle: styles.action }}
        wrapperStyle={[styles.wrapper, atTop ? { top, bottom: 'auto' } : { bottom }]}
        style={!action && styles.passive}
      >
        <Txt variant="detail" tone="page">
          {text}
        </Txt>
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0 },
  action: { minHeight: TOUCH_SIZE },
  passive: { pointerEvents: 'none' },
});
