import { api } from '@water/core';
import { call, paged, serverApi } from './server';

/** Deliveries change the books too. They are not kept once out of sight, so no old balance is shown. */
const live = { providesTags: ['Books', 'Orders'], keepUnusedDataFor: 0 } as const;

export const {
  useGetBalanceQuery,
  useGetShopStatementQuery,
  useListShopInvoicesInfiniteQuery,
  useListShopPaymentsInfiniteQuery,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getBalance: build.query({ ...call(api.getBalance), ...live }),
    getShopStatement: build.query({ ...call(api.getShopStatement), ...live }),
    listShopInvoices: build.infiniteQuery({ ...paged(api.listShopInvoices), ...live }),
    listShopPayments: build.infiniteQuery({ ...paged(api.listShopPayments), ...live }),
  }),
});
