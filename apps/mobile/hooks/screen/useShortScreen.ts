import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';

/** Large text leaves a tall screen as little room as a short one has. */
export function useShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < size.shortScreen;
}
