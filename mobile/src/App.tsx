// The root of the app: its providers, and the wait for stored data.
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashGuard, CrashNotice } from './components/common/CrashGuard';
import { useLoaded } from './hooks/useLoaded';
import { WordsProvider } from './hooks/useWords';
import { NavigationRoot } from './navigation/NavigationRoot';
import { openStorage } from './services/launch';
import { describeError } from './services/prompts';
import { appStore } from './store/appStore';
import { palette, paperTheme, type IconName } from './theme';

const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <MaterialDesignIcons name={name as IconName} size={size} color={color} />,
};

// Begun before React starts, so that the two overlap. A failure is met again below.
openStorage().catch(() => undefined);

function OnceStorageOpens() {
  const { loading, error, retry } = useLoaded(openStorage, []);
  if (loading) return null;
  return (
    <WordsProvider>
      <CrashGuard>
        {error ? <CrashNotice cause={describeError(error)} onRetry={retry} /> : <NavigationRoot />}
      </CrashGuard>
    </WordsProvider>
  );
}

export function App() {
  return (
    <GestureHandlerRootView style={styles.app}>
      <StatusBar barStyle="light-content" />
      <Provider store={appStore}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaperProvider theme={paperTheme} settings={paperSettings}>
            {/* Android draws edge to edge, so there too the window keeps its size under the keyboard. */}
            <KeyboardAvoidingView behavior="padding" style={styles.app}>
              <OnceStorageOpens />
            </KeyboardAvoidingView>
          </PaperProvider>
        </SafeAreaProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: palette.page } });
