import { formatPaise } from '@water/core';
import type { ReactElement } from 'react';
import { Text, TitleRow } from '@/components/ui';

interface Props {
  label: string;
  note?: string;
  paise: number;
  strong?: boolean;
}

export function FigureRow({ label, note, paise, strong }: Props): ReactElement {
  return (
    <TitleRow aside={<Text variant={strong ? 'price' : 'strong'}>{formatPaise(paise)}</Text>}>
      <Text variant={strong ? 'strong' : 'body'}>{label}</Text>
      {note ? (
        <Text variant="small" color="muted">
          {note}
        </Text>
      ) : null}
    </TitleRow>
  );
}
