import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AppProviders } from '@/components/AppProviders';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { AppStoreContext } from '@/hooks/useAppStore';
import { useLaunch } from '@/hooks/useLaunch';
import { useStoreLifecycle } from '@/hooks/useStoreLifecycle';
import { RootNavigator } from '@/navigation/RootNavigator';
import { FailureScreen } from '@/screens/failure/FailureScreen';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/appStore';

function LoadedApp({ store }: { store: AppStore }): ReactNode {
  useStoreLifecycle(store);
  return (
    <AppStoreContext value={store}>
      <ErrorBoundary
        onError={store.flushEdits}
        fallbackRender={({ resetErrorBoundary }) => (
          <FailureScreen failure="renderError" onRetry={resetErrorBoundary} />
        )}
      >
        <OverlayHost>
          <RootNavigator />
        </OverlayHost>
      </ErrorBoundary>
    </AppStoreContext>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const launch = useLaunch(services);
  return (
    <AppProviders services={services}>
      {launch.status === 'ready' && <LoadedApp store={launch.store} />}
      {launch.status === 'failed' && (
        <FailureScreen failure={launch.failure} onRetry={launch.retryLaunch} />
      )}
    </AppProviders>
  );
}
