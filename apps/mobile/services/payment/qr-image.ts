import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type Svg from 'react-native-svg';

/** Offers the drawn code to the share sheet: to a UPI app, the photos, or someone who will pay. */
export async function handOverQrImage(drawing: Svg, name: string): Promise<void> {
  const png = await new Promise<string>((resolve) => drawing.toDataURL(resolve));
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(png, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
