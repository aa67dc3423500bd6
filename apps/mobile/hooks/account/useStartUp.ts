import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { fontFiles } from '@/constants/fonts';
import { online, watchConnection } from '@/services/network/connection';
import { signInRefusal } from '@/services/account/sign-out';
import { serverApi } from '@/store/api/server';
import { restoreSession, signOut } from '@/store/session-flow';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';

/** Loads fonts and the saved sign-in, and starts watching the connection. True once ready. */
export function useStartUp(): boolean {
  const dispatch = useAppDispatch();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const restored = useAppSelector((state) => state.session.restored);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void dispatch(restoreSession());
    const { onOnline, onOffline } = serverApi.internalActions;
    const stops = [
      watchConnection(),
      online.subscribe(() => dispatch(online.get() ? onOnline() : onOffline())),
      signInRefusal.subscribe(() => void dispatch(signOut(signInRefusal.get()?.reason))),
    ];
    return () => stops.forEach((stop) => stop());
  }, [dispatch]);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return ready;
}
