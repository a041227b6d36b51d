import type {i18n as I18n} from 'i18next';
import {useState, type FC} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ReadyApp} from './components/App/ReadyApp';
import {FailureScreen, LoadingScreen} from './components/App/StatusScreens';
import {ToastHost} from './components/App/ToastHost';
import {useIncomingFile} from './components/Hooks/useIncomingBackup';
import {
  DependenciesContext,
  RuntimeContext,
} from './components/Hooks/useRuntime';
import {useStartup} from './components/Hooks/useStartup';
import {ModalHost} from './components/Modals/ModalHost';
import type {Dependencies} from './lib/Interfaces/Dependencies';
import {createI18n} from './locales/i18n';
import {useIsDarkMode} from './styles/theme';

const CrashScreen: FC<FallbackProps> = ({resetErrorBoundary}) => (
  <FailureScreen cause="crash" onRetry={resetErrorBoundary} />
);

const AppContent: FC<{i18n: I18n}> = ({i18n}) => {
  const startup = useStartup(i18n);
  // A file can arrive while the data is still loading.
  const incomingFile = useIncomingFile();
  switch (startup.status) {
    case 'loading':
      return <LoadingScreen />;
    case 'failed':
      return <FailureScreen cause={startup.cause} onRetry={startup.retry} />;
    case 'ready':
      return (
        <RuntimeContext value={startup.runtime}>
          <ToastHost>
            <ModalHost dismissKey={incomingFile}>
              <ReadyApp incomingFile={incomingFile} />
            </ModalHost>
          </ToastHost>
        </RuntimeContext>
      );
  }
};

interface AppProps {
  dependencies: Dependencies;
}

export const App: FC<AppProps> = ({dependencies}) => {
  const [i18n] = useState(() => createI18n(dependencies.system.getLanguage()));
  const isDarkMode = useIsDarkMode();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <DependenciesContext value={dependencies}>
            <StatusBar
              barStyle={isDarkMode ? 'light-content' : 'dark-content'}
            />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <AppContent i18n={i18n} />
            </ErrorBoundary>
          </DependenciesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
