import type { Feature } from '../../platform/feature';
import { trackRecordJob } from './track-record';

export const trackRecord: Feature = { routes: [], jobs: [trackRecordJob] };
