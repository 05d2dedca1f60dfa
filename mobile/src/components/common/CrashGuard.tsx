// Catches a failure while drawing, and offers Retry in place of a blank screen.
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { palette } from '../../theme';
import { NothingHere } from './States';

export function CrashNotice({ cause, onRetry }: { cause?: string; onRetry(): void }) {
  return (
    <View style={styles.screen} role="alert">
      <NothingHere
        icon="pine-tree"
        title={t('common.crash.title')}
        body={cause ?? t('common.crash.body')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    return this.state.crashed ? <CrashNotice onRetry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center', backgroundColor: palette.page } });
