import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'semt.panel.sessionToken';

interface Session {
  sessionToken: string | null;
  /** True when the server, and not the user, ended the last session. */
  isExpired?: boolean;
}

const listeners = new Set<() => void>();
let session: Session = { sessionToken: localStorage.getItem(STORAGE_KEY) };

function setSession(nextSession: Session): void {
  session = nextSession;
  listeners.forEach((listener) => listener());
}

function subscribeToSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// A sign-in or sign-out in one tab applies to the others.
window.addEventListener('storage', ({ key, newValue }) => {
  if (key === STORAGE_KEY) {
    setSession({ sessionToken: newValue });
  }
});

export function getSession(): Session {
  return session;
}

export function useSession(): Session {
  return useSyncExternalStore(subscribeToSession, getSession);
}

export function startSession(sessionToken: string): void {
  localStorage.setItem(STORAGE_KEY, sessionToken);
  setSession({ sessionToken });
}

export function endSession({ isExpired }: { isExpired: boolean }): void {
  localStorage.removeItem(STORAGE_KEY);
  setSession({ sessionToken: null, isExpired });
}
