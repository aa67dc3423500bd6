import { router, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Goes back, or to `fallback` when a deep link or reload left nothing to go back to. */
export function useGoBack(fallback: Href = '/'): () => void {
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(fallback);
  }, [fallback]);
}
