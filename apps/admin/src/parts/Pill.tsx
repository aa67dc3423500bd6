import { Chip, type ChipProps } from '@mui/material';
import type { ReactElement } from 'react';
import { inWords } from './format';

const tones: [ChipProps['color'], string[]][] = [
  ['success', ['approved', 'delivered', 'paid', 'refund_received', 'completed', 'active']],
  [
    'warning',
    [
      'pending',
      'placed',
      'stalled',
      'code_typed_far',
      'refund_review',
      'refund_due',
      'refund_sent',
      'hidden',
      'changes_waiting',
      'payment_claimed',
      'problem_open',
      'problem_answered',
      'problem_with_admin',
    ],
  ],
  [
    'error',
    [
      'rejected',
      'suspended',
      'failed',
      'locked',
      'void',
      'problem_upheld',
      'several_customers',
      'licence_lapsed',
      'near_deadline',
      'failing',
    ],
  ],
  ['info', ['accepted', 'out_for_delivery']],
];

/** A status in words, coloured by what it means. */
export function Pill({ status }: { status: string }): ReactElement {
  const tone = tones.find(([, statuses]) => statuses.includes(status))?.[0];
  return (
    <Chip
      size="small"
      variant="outlined"
      color={tone}
      label={inWords(status)}
      sx={{ mr: 0.5, my: 0.25, fontWeight: 600 }}
    />
  );
}
