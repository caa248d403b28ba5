import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import type { Services } from '../shared/services';
import { colors } from '../shared/theme';
import { AppProviders } from './AppProviders';
import { FailureScreen } from './FailureScreen';
import { RootNavigator } from './RootNavigator';
import { startApp } from './startApp';

type StartStatus = 'starting' | 'started' | 'failed';

/** Starts the app on the given services and returns its root component. An entry point calls it once. */
export function createApp(services: Services): ComponentType {
  const useStartStatus = create<StartStatus>(() => 'starting');

  const runStartup = (): void => {
    useStartStatus.setState('starting');
    startApp(services).then(
      () => useStartStatus.setState('started'),
      (error: unknown) => {
        console.error('App start failed', error);
        useStartStatus.setState('failed');
      },
    );
  };
  runStartup();

  return function App(): ReactElement {
    const status = useStartStatus();
    return (
      <View style={styles.root}>
        <StatusBar style="light" />
        {status === 'failed' && <FailureScreen onRetry={runStartup} />}
        {status === 'started' && (
          <AppProviders services={services}>
            <RootNavigator />
          </AppProviders>
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
