import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

export async function getUpdate(): Promise<void> {
  const appId = Constants.expoConfig?.android?.package;
  await openURL(
    Platform.OS === 'android'
      ? `https://play.google.com/store/apps/details?id=${appId}`
      : 'itms-apps://apps.apple.com',
  );
}
