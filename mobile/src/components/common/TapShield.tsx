// Catches the second half of a double tap on a sheet's button, which would land on whatever the sheet covered.
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { observable } from '../../services/observable';

const DOUBLE_TAP_MS = 300;

const raised = observable(false);
let timer: ReturnType<typeof setTimeout> | undefined;

export function raiseTapShield() {
  raised.set(true);
  clearTimeout(timer);
  timer = setTimeout(() => raised.set(false), DOUBLE_TAP_MS);
}

export function TapShield() {
  const up = useSyncExternalStore(raised.subscribe, raised.get);
  return up && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
