import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { openUpiApp, type PayableOrder } from '@/services/payment/upi';

interface UpiApp {
  open: () => Promise<void>;
  missing: boolean;
}

/** A UPI app reports nothing back, so all that can be known is that the customer has returned. */
export function useUpiApp(order: PayableOrder, onReturn: () => void): UpiApp {
  const [missing, setMissing] = useState(false);
  const away = useRef(false);
  const returned = useLatestCallback(onReturn);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active' || !away.current) return;
      away.current = false;
      returned();
    });
    return () => listener.remove();
  }, [returned]);

  return {
    missing,
    async open() {
      away.current = await openUpiApp(order);
      setMissing(!away.current);
    },
  };
}
