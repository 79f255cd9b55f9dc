import { Fragment, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { useSessionStore } from '@/store/session-store';

/**
 * Mounts its children afresh when the session changes. A mounted query stays bound to the QueryClient that it started
 * with, and component state can hold the previous account's data.
 */
export function SessionBoundary({ children }: PropsWithChildren): ReactNode {
  const sessionToken = useSessionStore(({ session }) => session?.sessionToken);
  return <Fragment key={sessionToken ?? 'guest'}>{children}</Fragment>;
}

/** A navigator's `screenLayout`. The tab navigator is left mounted, so that it keeps its selected tab. */
export function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return route.name === '(tabs)' ? children : <SessionBoundary>{children}</SessionBoundary>;
}
