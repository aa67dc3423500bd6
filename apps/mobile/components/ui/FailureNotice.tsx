import type { ReactElement } from 'react';
import { describeFailure } from '@/utils/failures';
import { Notice } from './Notice';

export function FailureNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Notice tone="danger" message={describeFailure(error)} /> : null;
}
