import type { AppEvents } from '../../src/types/device';

export interface FakeAppEvents extends AppEvents {
  emitForeground(): void;
  /** With no subscriber, the link is kept for the first one, as a link that launches the app is. */
  emitLink(linkUri: string): void;
}

export function createFakeAppEvents(): FakeAppEvents {
  const foregroundListeners = new Set<() => void>();
  const linkListeners = new Set<(linkUri: string) => void>();
  const launchLinks: string[] = [];
  return {
    subscribeToForeground: (listener) => {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    subscribeToLinks: (listener) => {
      linkListeners.add(listener);
      launchLinks.splice(0).forEach((linkUri) => listener(linkUri));
      return () => linkListeners.delete(listener);
    },
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),
    emitLink: (linkUri) => {
      if (linkListeners.size === 0) launchLinks.push(linkUri);
      linkListeners.forEach((listener) => listener(linkUri));
    },
  };
}
