import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { AppNavigation } from './navigation/AppNavigation';
import { CrashScreen } from './screens/CrashScreen';

/** `services` live outside the React tree, so playback continues through a crash and a restart. */
export function App({ services }) {
  return (
    <AppProviders services={services}>
      <ErrorBoundary Fallback={CrashScreen}>
        <AppNavigation />
      </ErrorBoundary>
    </AppProviders>
  );
}
