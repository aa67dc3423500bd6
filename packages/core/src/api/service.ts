import { z } from 'zod';
import { roles } from './accounts';
import { defineEndpoints } from './endpoint';

export const serviceInfoSchema = z.object({
  platformFeePaise: z.int(),
  operatorName: z.string(),
  grievanceContact: z.string(),
  /** An older app asks to be updated. */
  oldestAppVersion: z.string(),
  /** The operator's own tile server for web maps, as a `{z}/{x}/{y}` template. */
  mapTileUrl: z.string().nullable(),
  /** Present in the demo alone. */
  demo: z
    .object({
      smsCode: z.string(),
      accounts: z.array(z.object({ role: z.enum(roles), name: z.string(), phone: z.string() })),
    })
    .nullable(),
});
export type ServiceInfo = z.output<typeof serviceInfoSchema>;

const backlogSchema = z.object({
  job: z.string(),
  /** How long the job's oldest due row has waited. */
  lagSeconds: z.int(),
  failingRows: z.int(),
});
export type Backlog = z.output<typeof backlogSchema>;

const allowanceSchema = z.object({ sent: z.int(), allowance: z.int().nullable() });

/** What an operator should watch, in `/health` and on the back office's first screen. */
export const vitalsSchema = z.object({
  /** The worst lag of any job, the failing rows of all, and the jobs that have either. */
  timedWork: backlogSchema.omit({ job: true }).extend({ behind: z.array(backlogSchema) }),
  /** By the process that answered, since it started. */
  droppedLogLines: z.int(),
  smsToday: z.object({ codes: allowanceSchema, orders: allowanceSchema }),
});
export type Vitals = z.output<typeof vitalsSchema>;

export const serviceEndpoints = defineEndpoints({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Readiness: 200 when this process can take orders',
    access: 'public',
    reply: vitalsSchema.extend({ status: z.literal('ready'), deletionsNearDeadline: z.int() }),
  },
  getLiveness: {
    method: 'GET',
    path: '/health/live',
    summary: 'Liveness: 200 while the process runs',
    access: 'public',
    reply: z.object({ status: z.literal('alive') }),
  },
  getServiceInfo: {
    method: 'GET',
    path: '/service',
    summary: 'Who runs this marketplace, its fee, and the oldest app that it supports',
    access: 'public',
    reply: serviceInfoSchema,
  },
});
