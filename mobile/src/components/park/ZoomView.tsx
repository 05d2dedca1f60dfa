// Lets its child be pinched larger and dragged about, so that a printed map can be read.
import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  PanResponder,
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';

const SCALE_MAX = 6;
/** Where the zoom button goes. */
const SCALE_STEP = 2.5;
const DRAG_SLOP = 4;

/** The fingers' midpoint, and the gap between them if there are two. */
function gripOf({ nativeEvent: { touches, pageX, pageY } }: GestureResponderEvent) {
  if (touches.length < 2) return { x: pageX, y: pageY, gap: 0 };
  const [a, b] = [touches[0], touches[1]];
  return {
    x: (a.pageX + b.pageX) / 2,
    y: (a.pageY + b.pageY) / 2,
    gap: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY),
  };
}

/** Stops a browser from answering the pinch by zooming the whole page. */
const ownGestures = (zoomed: boolean) => ({ touchAction: zoomed ? 'none' : 'pan-x' }) as ViewStyle;

function zoomer() {
  const values = { scale: new Animated.Value(1), x: new Animated.Value(0), y: new Animated.Value(0) };
  const now = { scale: 1, x: 0, y: 0, width: 0, height: 0 };
  /** Keeps the picture's edges outside the frame. */
  function show(scale: number, x: number, y: number) {
    now.scale = clamp(scale, 1, SCALE_MAX);
    const [reachX, reachY] = [now.width, now.height].map(side => (side * (now.scale - 1)) / 2);
    now.x = clamp(x, -reachX, reachX);
    now.y = clamp(y, -reachY, reachY);
    for (const key of ['scale', 'x', 'y'] as const) values[key].setValue(now[key]);
  }
  return { values, now, show };
}

interface ZoomViewProps {
  zoomed: boolean;
  onZoomChange(zoomed: boolean): void;
  children: ReactNode;
}

export function ZoomView({ zoomed, onZoomChange, children }: ZoomViewProps) {
  const [{ values, now, show }] = useState(zoomer);
  const grip = useRef<ReturnType<typeof gripOf>>(null);

  useEffect(() => {
    if (!grip.current && zoomed !== now.scale > 1) show(zoomed ? SCALE_STEP : 1, 0, 0);
  }, [zoomed, now, show]);

  const { panHandlers } = useMemo(() => {
    const release = () => {
      grip.current = null;
      onZoomChange(now.scale > 1);
    };
    return PanResponder.create({
      onStartShouldSetPanResponder: (_, { numberActiveTouches }) => numberActiveTouches > 1,
      onMoveShouldSetPanResponder: (_, { numberActiveTouches, dx, dy }) =>
        numberActiveTouches > 1 || (now.scale > 1 && Math.hypot(dx, dy) > DRAG_SLOP),
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: event => {
        grip.current = gripOf(event);
        onZoomChange(true);
      },
      onPanResponderMove: event => {
        const [last, next] = [grip.current, gripOf(event)];
        grip.current = next;
        // A finger that lands or lifts moves the midpoint without moving the picture.
        if (!last || last.gap > 0 !== next.gap > 0) return;
        const growth = last.gap > 0 ? clamp((now.scale * next.gap) / last.gap, 1, SCALE_MAX) / now.scale : 1;
        show(now.scale * growth, now.x * growth + next.x - last.x, now.y * growth + next.y - last.y);
      },
      onPanResponderRelease: release,
      onPanResponderTerminate: release,
    });
  }, [now, show, onZoomChange]);

  return (
    <View
      {...panHandlers}
      onLayout={({ nativeEvent: { layout } }) => Object.assign(now, { width: layout.width, height: layout.height })}
      style={[styles.frame, Platform.OS === 'web' && ownGestures(zoomed)]}
    >
      <Animated.View
        style={[
          styles.content,
          { transform: [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }] },
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
