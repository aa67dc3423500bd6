import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

export const isInFront = (): boolean => AppState.currentState === 'active';

/** False with the screen off, in another app or in a hidden tab. */
export function useInFront(): boolean {
  return useSyncExternalStore(subscribe, isInFront);
}
