import { z } from 'zod';
import { limits } from '../limits';
import { problemKinds } from '../problem-rules';
import { defineEndpoints } from './endpoint';
import * as field from './fields';
import { orderAction, orderRead } from './orders';
import { problemSchema } from './problem-fields';

const words = field.text(limits.review);
export const problemInput = z.object({ kind: z.enum(problemKinds), text: words });
export const answerInput = z.object({ refundPaise: field.paise, text: words });

const photoPath = '/orders/:id/problem/photo';

export const problemEndpoints = defineEndpoints({
  reportProblem: {
    ...orderAction,
    path: '/orders/:id/problem',
    summary: 'Customer: report one problem, within 3 days of delivery',
    body: problemInput,
  },
  getProblem: {
    ...orderRead,
    path: '/orders/:id/problem',
    summary: "Customer, supplier or admin: an order's problem, with all that was said",
    reply: problemSchema,
  },
  addProblemPhoto: {
    ...orderAction,
    method: 'PUT',
    path: photoPath,
    summary: 'Customer: add one photo to my problem, until it closes',
    upload: true,
  },
  getProblemPhoto: {
    method: 'GET',
    access: 'signed_in',
    params: field.idParam,
    path: photoPath,
    summary: "Customer, supplier or admin: the problem's photo",
  },
  answerProblem: {
    ...orderAction,
    path: '/orders/:id/problem/answer',
    summary: 'Supplier: answer within 24 hours. The refund, up to what was paid, is due at once',
    body: answerInput,
  },
  acceptAnswer: {
    ...orderAction,
    path: '/orders/:id/problem/accept',
    summary: "Customer: accept the supplier's answer",
  },
  escalateProblem: {
    ...orderAction,
    path: '/orders/:id/problem/escalate',
    summary: 'Customer: send the answered problem to an admin, who may then read the chat',
    body: z.object({ text: field.optionalText(limits.review) }),
  },
  reportChat: {
    ...orderAction,
    path: '/orders/:id/messages/report',
    summary: "Any party: ask an admin to read the order's chat",
    body: z.object({ reason: field.reason }),
    reply: field.done,
  },
});
