import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';

export function useShortScreen(): boolean {
  return useWindowDimensions().height < size.shortScreen;
}
