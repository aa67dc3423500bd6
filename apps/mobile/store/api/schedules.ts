import { api } from '@water/core';
import { call, paged, serverApi } from './server';

const reads = { providesTags: ['Schedules'] } as const;
/** Also after a failure: a lost reply may hide a change, and a refusal shows a stale screen. */
const writes = { invalidatesTags: ['Schedules'] } as const;

export const {
  useQuoteScheduleQuery,
  useListSchedulesInfiniteQuery,
  useGetScheduleQuery,
  useGetSchedulePlanQuery,
  useRequestScheduleMutation,
  useChangeScheduleMutation,
  useAcceptScheduleMutation,
  useDeclineScheduleMutation,
  useEndScheduleMutation,
  useSkipScheduleDayMutation,
  useRestoreScheduleDayMutation,
  usePauseScheduleMutation,
  useResumeScheduleMutation,
  useAgreeToTotalMutation,
  useSetUsualDriverMutation,
  useTakeDayOffMutation,
  useCancelDayOffMutation,
  useCountTouchedSchedulesMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    quoteSchedule: build.query({
      ...call(api.quoteSchedule),
      providesTags: ['Quote', 'Schedules'],
    }),
    listSchedules: build.infiniteQuery({ ...paged(api.listSchedules), ...reads }),
    getSchedule: build.query({ ...call(api.getSchedule), ...reads }),
    getSchedulePlan: build.query({
      ...call(api.getSchedulePlan),
      providesTags: ['Schedules', 'Products'],
    }),
    requestSchedule: build.mutation({
      ...call(api.requestSchedule, { inline: ['retry_key_reused'] }),
      invalidatesTags: (_schedule, refusal) =>
        refusal ? ['Schedules', 'Suppliers'] : ['Schedules'],
    }),
    changeSchedule: build.mutation({ ...call(api.changeSchedule), ...writes }),
    acceptSchedule: build.mutation({ ...call(api.acceptSchedule), ...writes }),
    declineSchedule: build.mutation({ ...call(api.declineSchedule), ...writes }),
    endSchedule: build.mutation({ ...call(api.endSchedule), ...writes }),
    skipScheduleDay: build.mutation({ ...call(api.skipScheduleDay), ...writes }),
    restoreScheduleDay: build.mutation({ ...call(api.restoreScheduleDay), ...writes }),
    pauseSchedule: build.mutation({ ...call(api.pauseSchedule), ...writes }),
    resumeSchedule: build.mutation({ ...call(api.resumeSchedule), ...writes }),
    agreeToTotal: build.mutation({ ...call(api.agreeToTotal), ...writes }),
    setUsualDriver: build.mutation({ ...call(api.setUsualDriver), ...writes }),
    takeDayOff: build.mutation({ ...call(api.takeDayOff), ...writes }),
    cancelDayOff: build.mutation({ ...call(api.cancelDayOff), ...writes }),
    countTouchedSchedules: build.mutation(call(api.countTouchedSchedules)),
  }),
});
