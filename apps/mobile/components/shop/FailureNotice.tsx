import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { describeFailure } from '@/utils/failures';

export function FailureNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Notice tone="danger" message={describeFailure(error)} /> : null;
}
