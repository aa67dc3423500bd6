import '@/services/zod-settings';
import '@/services/account/language';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';
import { AppFrame } from '@/components/navigation/AppFrame';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { store } from '@/store';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <Provider store={store}>
      <AppFrame>
        <RootNavigator />
      </AppFrame>
    </Provider>
  );
}
