import { everyone, type Rows } from '../row';

export const serviceRows = {
  getHealth: { who: everyone },
  getLiveness: { who: everyone },
  getServiceInfo: { who: everyone },
} satisfies Rows;
