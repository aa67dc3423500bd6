import { Platform } from 'react-native';
import { useGetServiceInfoQuery } from '@/store/api/account';

/** Whether maps show streets. A browser's do only if the operator has set a tile server. */
export function useStreetMap(): boolean {
  const tileUrl = useGetServiceInfoQuery().data?.mapTileUrl;
  return Platform.OS !== 'web' || Boolean(tileUrl);
}
