import NetInfo from '@react-native-community/netinfo';
import { api, SECOND } from '@water/core';
import axios from 'axios';
import { serverUrl } from '@/constants/server';
import { observable } from '@/utils/observable';

const PROBE_EVERY = 3 * SECOND;
const PROBE_TIMEOUT = 10 * SECOND;

/** Whether the server can be reached. Every call's outcome sets it. */
export const online = observable(true);

/** Goes offline with the device's network, and asks the server until it answers again. */
export function watchConnection(): () => void {
  let probing = false;
  const probe = async (): Promise<void> => {
    if (online.get() || probing) return;
    probing = true;
    await axios.get(serverUrl + api.getLiveness.path, { timeout: PROBE_TIMEOUT }).then(
      () => online.set(true),
      () => undefined,
    );
    probing = false;
  };
  // Left on, NetInfo would test the connection against a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) online.set(false);
    else void probe();
  });
  const timer = setInterval(() => void probe(), PROBE_EVERY);
  return () => {
    stopListening();
    clearInterval(timer);
  };
}
