// A labelled card of rows.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Group, Panel } from '../common';

export function SettingsCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Group title={title}>
      <Panel style={styles.rows}>{children}</Panel>
    </Group>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0, paddingVertical: space.tight } });
