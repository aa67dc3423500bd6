import type { ReactElement } from 'react';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { Column } from '@/components/ui';
import { size, space } from '@/constants/theme';

interface Props {
  value: string;
  label: string;
  /** Gets the drawing, which `handOverQrImage` can save. */
  onDrawn: (drawing: Svg | null) => void;
}

export function QrDrawing({ value, label, onDrawn }: Props): ReactElement {
  return (
    <Column accessible role="img" aria-label={label} align="center">
      <QRCode value={value} size={size.qr + 2 * space.xl} quietZone={space.xl} getRef={onDrawn} />
    </Column>
  );
}
