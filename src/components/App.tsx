import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DependenciesContext } from '../state/hooks/DependenciesContext';
import { useLaunch } from '../state/hooks/useLaunch';
import type { Services } from '../state/services/Services';
import { getUserMessage } from '../utils/errors/UserFacingError';
import { DialogProvider } from './dialogs/DialogProvider';
import type { NativeViews } from './nativeViews/NativeViews';
import { NativeViewsContext } from './nativeViews/NativeViewsContext';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/RecoveryScreen';
import { useTheme } from './theme/useTheme';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { Progress } from './ui/Progress';

type Props = { services: Services; nativeViews: NativeViews };

const LAUNCH_FAILED_MESSAGE =
  'Nothing was changed. Free up some storage or restart the phone, then try again. Do not delete the app: that erases your jobs.';

function renderRecoveryScreen(resetError: () => void): ReactElement {
  return (
    <RecoveryScreen
      title="Something went wrong"
      message="This screen could not be shown. Everything you saved is safe."
      actionLabel="Back to projects"
      onRetry={resetError}
    />
  );
}

function AppContent({ services, nativeViews }: Props): ReactElement {
  const { launch, startLaunch } = useLaunch(services);
  if (launch.status === 'pending') return <Progress />;
  if (launch.status === 'failed') {
    return (
      <RecoveryScreen
        title="Your data could not be opened"
        message={getUserMessage(launch.error, LAUNCH_FAILED_MESSAGE)}
        actionLabel="Try again"
        onRetry={startLaunch}
      />
    );
  }
  return (
    <DependenciesContext value={launch.dependencies}>
      <NativeViewsContext value={nativeViews}>
        <ErrorBoundary renderFallback={renderRecoveryScreen}>
          <DialogProvider>
            <RootNavigator />
          </DialogProvider>
        </ErrorBoundary>
      </NativeViewsContext>
    </DependenciesContext>
  );
}

export function App(props: Props): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <AppContent {...props} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
