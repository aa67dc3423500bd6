import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {
  appsToChooseFrom,
  openUpiApp,
  type PayableOrder,
  type UpiApp,
} from '@/services/payment/upi';

interface UpiHandOff {
  /** Opens a UPI app, or else fills `choices`. */
  open: () => Promise<void>;
  choices: UpiApp[];
  /** With no app, whichever the system picks. */
  choose: (app?: UpiApp) => Promise<void>;
  dismiss: () => void;
  missing: boolean;
}

/** A UPI app reports nothing back, so all that can be known is that the customer has returned. */
export function useUpiApp(order: PayableOrder, onReturn: () => void): UpiHandOff {
  const [missing, setMissing] = useState(false);
  const [choices, setChoices] = useState<UpiApp[]>([]);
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

  const dismiss = (): void => setChoices([]);
  const choose = async (app?: UpiApp): Promise<void> => {
    dismiss();
    away.current = await openUpiApp(order, app);
    setMissing(!away.current);
  };
  const open = async (): Promise<void> => {
    const installed = await appsToChooseFrom();
    if (installed.length > 0) setChoices(installed);
    else await choose();
  };
  return { open, choices, choose, dismiss, missing };
}
