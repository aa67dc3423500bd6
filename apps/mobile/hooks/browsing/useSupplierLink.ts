import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { rememberSupplierIn, takeLinkedSupplier } from '@/services/account/supplier-link';

/** Keeps a supplier's link that arrives before sign-up is done. Each link is judged once, when `ready`. */
export function useKeepSupplierLink(ready: boolean, signedUp: boolean): void {
  const url = useLinkingURL();
  const judged = useRef<string>(null);
  useEffect(() => {
    if (!ready || !url || url === judged.current) return;
    judged.current = url;
    if (!signedUp) void rememberSupplierIn(url);
  }, [ready, signedUp, url]);
}

/** Opens that supplier over Home. */
export function useOpenSupplierLink(): void {
  useEffect(() => {
    void takeLinkedSupplier().then((id) => id && router.push(`/supplier/${id}`));
  }, []);
}
