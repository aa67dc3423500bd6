import { api, type Endpoint, type Page } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { DataProvider, GetListParams, GetListResult, RaRecord } from 'react-admin';
import { request } from './request';

type Operation = 'list' | 'one' | 'create';

const resources: Record<string, Partial<Record<Operation, Endpoint>>> = {
  suppliers: {
    list: adminApi.listSuppliers,
    one: adminApi.getSupplierFile,
    create: adminApi.createSupplier,
  },
  supplierHistory: { list: adminApi.listSupplierHistory },
  applicants: { list: adminApi.listJoinRequests },
  licences: { list: adminApi.listLicenceChecks },
  patterns: { list: adminApi.listPatterns },
  suspended: { list: adminApi.listSuspendedCustomers },
  reviews: { list: adminApi.listAllReviews },
  orders: { list: adminApi.findOrders, one: api.getOrder },
  problems: { list: adminApi.listProblems, one: adminApi.getProblemFile },
  schedules: { list: api.listSchedules },
  'missed-days': { list: adminApi.listMissedDays },
  locks: { list: adminApi.listDriverLocks },
  coupons: {
    list: adminApi.listCoupons,
    one: adminApi.getCoupon,
    create: adminApi.createCoupon,
  },
  statements: { list: adminApi.listStatements },
  payments: { list: adminApi.listPlatformPayments },
  invoices: { list: adminApi.listStatementInvoices },
  deletions: { list: adminApi.listDeletions, one: adminApi.getDeletionRecord },
  admins: { list: adminApi.listAdmins },
  invitations: { list: adminApi.listAdminInvitations },
  audit: { list: adminApi.listAudit },
  settings: { one: adminApi.getSettings },
};

function call<Reply>(resource: string, operation: Operation, input: object): Promise<Reply> {
  const endpoint = resources[resource]?.[operation];
  if (!endpoint) throw new Error(`${resource} has no ${operation}`);
  return request(endpoint, input) as Promise<Reply>;
}

/** A coupon is known by its code, and the settings are a single record. */
const withId = <Row extends RaRecord>(row: Partial<RaRecord>): Row =>
  ({ id: row.code ?? 'current', ...row }) as Row;
const keyOf = (resource: string, id: unknown): object =>
  resource === 'coupons' ? { code: id } : { id };

/** The server pages by cursor, so each page's cursor is remembered from the page before. */
const cursors = new Map<string, string | null>();

async function getList<Row extends RaRecord>(
  resource: string,
  params: GetListParams,
): Promise<GetListResult<Row>> {
  const { page = 1, perPage = 20 } = params.pagination ?? {};
  const { field = 'age', order } = params.sort ?? {};
  const ascending = order === 'ASC';
  const query = {
    ...params.filter,
    limit: perPage,
    // A list with no column to sort by asks for `age`, and a reference's choices for `id`.
    ...(field === 'age' || field === 'id'
      ? { order: ascending ? 'oldest' : 'newest' }
      : { sort: field, ascending }),
  };
  const keyFor = (number: number): string => JSON.stringify([resource, query, number]);
  if (page > 1 && !cursors.has(keyFor(page)))
    await getList(resource, { ...params, pagination: { page: page - 1, perPage } });
  const cursor = cursors.get(keyFor(page));
  const { items, nextCursor } =
    cursor === null
      ? { items: [], nextCursor: null }
      : await call<Page<Row>>(resource, 'list', { ...query, cursor });
  cursors.set(keyFor(page + 1), nextCursor);
  return {
    data: items.map((item) => withId<Row>(item)),
    total: nextCursor === null ? (page - 1) * perPage + items.length : undefined,
    pageInfo: { hasNextPage: nextCursor !== null, hasPreviousPage: page > 1 },
  };
}

const unsupported = (): never => {
  throw new Error('The back office does this through an action of its own');
};

export const dataProvider: DataProvider = {
  getList,
  getOne: async (resource, { id }) => ({
    data: withId(await call(resource, 'one', keyOf(resource, id))),
  }),
  getMany: async (resource, { ids }) => ({
    data: await Promise.all(
      ids.map(async (id) => (await dataProvider.getOne(resource, { id })).data),
    ),
  }),
  create: async (resource, { data }) => ({ data: withId(await call(resource, 'create', data)) }),
  update: unsupported,
  getManyReference: (resource, { target, id, ...params }) =>
    getList(resource, { ...params, filter: { ...params.filter, [target]: id } }),
  updateMany: unsupported,
  delete: unsupported,
  deleteMany: unsupported,
};
