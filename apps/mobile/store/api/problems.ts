import { api } from '@water/core';
import { actsOnOrder } from './order-action';
import { changesOrder } from './orders';
import { call, orderTag, serverApi } from './server';

export const {
  useGetProblemQuery,
  useReportProblemMutation,
  useAddProblemPhotoMutation,
  useAnswerProblemMutation,
  useAcceptAnswerMutation,
  useEscalateProblemMutation,
  useReportChatMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getProblem: build.query({
      ...call(api.getProblem),
      providesTags: (_problem, _error, { id }) => [orderTag(id)],
    }),
    reportProblem: build.mutation(
      actsOnOrder(api.reportProblem, ({ problem }, { kind }) => problem?.kind === kind),
    ),
    addProblemPhoto: build.mutation({ ...call(api.addProblemPhoto), ...changesOrder }),
    answerProblem: build.mutation(
      actsOnOrder(
        api.answerProblem,
        ({ problem, refund }, { refundPaise }) =>
          problem?.status === 'answered' && (refund?.amountPaise ?? 0) === refundPaise,
      ),
    ),
    acceptAnswer: build.mutation(
      actsOnOrder(api.acceptAnswer, ({ problem }) => problem?.outcome === 'accepted'),
    ),
    escalateProblem: build.mutation(
      actsOnOrder(api.escalateProblem, ({ problem }) => problem?.status === 'with_admin'),
    ),
    reportChat: build.mutation({
      ...call(api.reportChat),
      invalidatesTags: (_done, _error, { id }) => [orderTag(id)],
    }),
  }),
});
