import { isOlderVersion } from '@water/core';
import Constants from 'expo-constants';
import { useGetServiceInfoQuery } from '@/store/api/account';

/** True once the server has said that it no longer supports this version of the app. */
export function useOutdated(): boolean {
  const oldest = useGetServiceInfoQuery().data?.oldestAppVersion;
  const mine = Constants.expoConfig?.version;
  return oldest !== undefined && mine !== undefined && isOlderVersion(mine, oldest);
}
