import type Svg from 'react-native-svg';

/** A phone draws at its own density. A browser would give too few pixels to scan well. */
const SIZE = { width: 720, height: 720 };

export async function handOverQrImage(drawing: Svg, name: string): Promise<void> {
  const png = await new Promise<string>((resolve) => drawing.toDataURL(resolve, SIZE));
  const href = `data:image/png;base64,${png}`;
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
