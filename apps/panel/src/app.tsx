import { MantineProvider } from '@mantine/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { lazy, Suspense, useState, type PropsWithChildren, type ReactElement } from 'react';

import { createQueryClient } from './api/query-client';
import { useSession } from './api/session';
import { ErrorBoundary } from './components/error-boundary';
import { ListSkeleton } from './components/list-skeleton';
import { SignInPage } from './features/sign-in/sign-in-page';
import { resolveCssVariables, theme } from './theme/theme';

const SignedInRoutes = lazy(() => import('./routes/signed-in-routes'));

function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

export function App(): ReactElement {
  const { sessionToken } = useSession();
  return (
    <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} defaultColorScheme="auto">
      <ErrorBoundary>
        {/* The key gives each session its own cache. */}
        <QueryProvider key={sessionToken}>
          <Suspense fallback={<ListSkeleton />}>{sessionToken ? <SignedInRoutes /> : <SignInPage />}</Suspense>
        </QueryProvider>
      </ErrorBoundary>
    </MantineProvider>
  );
}
