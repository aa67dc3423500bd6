import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverUrl } from '@/constants/server';

const KEY = 'linked-supplier';

export function linkToSupplier(id: string): string {
  return `${serverUrl}/app/supplier/${id}`;
}

/** On disk, since a browser may drop the page while its user reads the SMS. */
export async function rememberSupplierIn(url: string): Promise<void> {
  const id = /\/supplier\/([0-9a-f-]{36})/i.exec(url)?.[1];
  if (id) await AsyncStorage.setItem(KEY, id);
}

export async function takeLinkedSupplier(): Promise<string | null> {
  const id = await AsyncStorage.getItem(KEY);
  if (id) await AsyncStorage.removeItem(KEY);
  return id;
}
