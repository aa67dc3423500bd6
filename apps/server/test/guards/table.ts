import { randomUUID } from 'node:crypto';
import { api, type ClientEvent, type Endpoint } from '@water/core';
import { adminApi } from '@water/core/admin';
import { CONNAUGHT_PLACE, newPhone, photo } from '../support/market';
import type { Actor, World } from './world';

export const endpoints: Record<string, Endpoint> = { ...api, ...adminApi };

/** Who is let in, and a well-formed request. `spoils` marks one that leaves the world unfit for the next. */
export type Row = [admitted: Actor[], input?: (world: World) => object, spoils?: 'spoils'];

const customers: Actor[] = ['customer', 'otherCustomer', 'leaver', 'removedDriver'];
const ourStaff: Actor[] = ['owner', 'staff'];
const anyStaff: Actor[] = [...ourStaff, 'otherOwner'];
const owners: Actor[] = ['owner', 'otherOwner'];
const drivers: Actor[] = ['driver', 'replacedDriver', 'otherDriver'];
const signedIn: Actor[] = [...customers, ...anyStaff, ...drivers, 'admin'];
export const everyone: Actor[] = ['visitor', ...signedIn];
const inChat: Actor[] = ['customer', ...ourStaff, 'driver'];
export const parties: Actor[] = [...inChat, 'admin'];

const reason = { reason: 'Because' };
const period = { from: '2027-01-01', to: '2027-01-31' };
const onOrder =
  (fields = {}) =>
  ({ order }: World) => ({ id: order.id, ...fields });
const onSupplier =
  (fields = {}) =>
  ({ shop }: World) => ({ id: shop.id, ...fields });
const onReview =
  (fields = {}) =>
  ({ review }: World) => ({ id: review.id, ...fields });
const onProduct = ({ shop }: World) => ({ ...shop.product, expectedInStock: 1 });

export const routeTable: Record<keyof typeof api | keyof typeof adminApi, Row> = {
  getHealth: [everyone],
  getLiveness: [everyone],
  getServiceInfo: [everyone],
  requestSmsCode: [everyone, () => ({ phone: newPhone(), purpose: 'sign_in', language: 'hi' })],
  verifySmsCode: [everyone, () => ({ phone: newPhone(), code: '123456' })],
  refreshTokens: [everyone, ({ people }) => people.customer.tokens],
  signOut: [signedIn, undefined, 'spoils'],

  getMe: [signedIn],
  updateMe: [
    signedIn,
    () => ({ name: 'Asha', language: 'en', notifyChat: true, pushToken: 'token' }),
  ],
  listAddresses: [signedIn],
  createAddress: [signedIn, ({ address }) => address],
  updateAddress: [['customer'], ({ address }) => address],
  deleteAddress: [['customer'], ({ address }) => ({ id: address.id }), 'spoils'],
  listNotifications: [signedIn],
  markNotificationsRead: [signedIn],
  previewDeletion: [signedIn],
  downloadMyData: [signedIn],
  requestDeletion: [signedIn, () => ({ code: '000000' })],
  getDeletion: [['leaver']],
  withdrawDeletion: [['leaver'], undefined, 'spoils'],
  checkReceipt: [everyone, ({ deletion }) => ({ receipt: deletion.receipt })],

  findPlaces: [signedIn, () => ({ q: 'saket', ...CONNAUGHT_PLACE })],
  getServedArea: [signedIn],
  searchSuppliers: [
    signedIn,
    () => ({
      ...CONNAUGHT_PLACE,
      q: 'bisleri',
      kind: 'can20l',
      openNow: true,
      sort: 'price',
      floor: 2,
    }),
  ],
  getSupplier: [signedIn, onSupplier()],
  listReviews: [signedIn, onSupplier({ stars: 4 })],
  reportReview: [signedIn, onReview(reason)],
  listOffers: [customers],

  quoteOrder: [
    ['customer'],
    ({ orderRequest, coupon }) => ({ ...orderRequest, couponCode: coupon.code }),
  ],
  placeOrder: [['customer', 'leaver'], ({ orderRequest }) => orderRequest],
  findPlacedOrder: [customers, () => ({ retryKey: randomUUID() })],
  listOrders: [signedIn, () => ({ view: 'open' })],
  getOrder: [parties, onOrder()],
  getInvoice: [['customer', ...ourStaff, 'admin'], onOrder()],
  getOrderTimeline: [parties, onOrder()],
  getTracking: [parties, onOrder()],
  listMessages: [inChat, onOrder()],
  cancelOrder: [['customer'], onOrder()],
  reorder: [['customer'], onOrder()],
  rateOrder: [['customer'], ({ review }) => ({ id: review.orderId, stars: 5, text: 'Better' })],
  reissueCode: [['customer'], onOrder()],
  claimPayment: [['customer'], onOrder({ utr: '123456789012' })],
  setRefundUpiId: [['customer'], onOrder({ upiId: 'asha@upi' })],
  markRefundReceived: [['customer'], onOrder()],
  acceptOrder: [ourStaff, onOrder()],
  rejectOrder: [ourStaff, onOrder(reason)],
  assignDriver: [ourStaff, ({ order, shop }) => ({ id: order.id, driverId: shop.driver.id })],
  confirmPayment: [ourStaff, onOrder({ utr: '123456789012' })],
  markRefundSent: [ourStaff, onOrder()],
  acknowledgeLock: [ourStaff, onOrder()],
  listCodeAttempts: [[...ourStaff, 'admin'], onOrder()],
  failOrder: [[...ourStaff, 'admin'], onOrder({ ...reason, goodsReturned: true }), 'spoils'],
  startDelivery: [['driver'], onOrder()],
  collectCash: [['driver'], onOrder()],
  enterCode: [
    ['driver'],
    ({ order }) => ({
      id: order.id,
      code: order.deliveryCode,
      entryId: randomUUID(),
      codeVersion: 1,
    }),
    'spoils',
  ],

  getShop: [anyStaff],
  updateShop: [
    anyStaff,
    () => ({
      floorRatePaise: 10_00,
      isOpen: true,
      emptiesTerms: 'Swap',
      addressLine: 'Lane 2',
      carePhone: '011 2345 6789',
    }),
  ],
  listShopHistory: [anyStaff],
  getDocument: [owners, () => ({ kind: 'licence' })],
  uploadDocument: [owners, () => ({ kind: 'licence', upload: photo })],
  withdrawChanges: [owners],
  submitShop: [owners],
  listProducts: [anyStaff],
  createProduct: [anyStaff, onProduct],
  getProduct: [ourStaff, onProduct],
  updateProduct: [ourStaff, onProduct],
  deleteProduct: [['staff', 'owner'], ({ shop }) => ({ id: shop.product.id }), 'spoils'],
  listShopReviews: [anyStaff],
  replyToReview: [ourStaff, onReview({ text: 'Thanks' })],
  listTeam: [anyStaff],
  removeMember: [['owner'], ({ people }) => ({ id: people.staff.id }), 'spoils'],
  leaveTeam: [[...drivers, ...anyStaff], undefined, 'spoils'],
  listTeamInvitations: [owners],
  inviteMember: [owners, () => ({ phone: newPhone(), role: 'driver' })],
  revokeInvitation: [['owner'], ({ invitation }) => ({ id: invitation.id }), 'spoils'],
  listMyInvitations: [signedIn],
  acceptInvitation: [['otherCustomer'], ({ invitation }) => ({ id: invitation.id }), 'spoils'],
  declineInvitation: [['otherCustomer'], ({ invitation }) => ({ id: invitation.id }), 'spoils'],

  getAttention: [['admin']],
  listAudit: [['admin'], () => ({ order: 'oldest', target: 'x' })],
  getSettings: [['admin']],
  updateSettings: [
    ['admin'],
    () => ({ platformFeePaise: 5_00, operatorName: 'Operator', grievanceContact: 'Desk' }),
  ],
  listAdmins: [['admin']],
  removeAdmin: [['admin'], ({ otherAdmin }) => ({ id: otherAdmin.id }), 'spoils'],
  listAdminInvitations: [['admin']],
  inviteAdmin: [['admin'], () => ({ phone: newPhone() })],
  revokeAdminInvitation: [
    ['admin'],
    ({ adminInvitation }) => ({ id: adminInvitation.id }),
    'spoils',
  ],
  listCoupons: [['admin'], () => ({ q: 'C', active: true })],
  createCoupon: [['admin'], ({ coupon }) => coupon],
  getCoupon: [['admin'], ({ coupon }) => ({ code: coupon.code })],
  updateCoupon: [['admin'], ({ coupon }) => coupon],
  findOrders: [
    ['admin'],
    ({ order }) => ({ q: String(order.number), status: 'failed', concern: 'refund' }),
  ],
  settleClaim: [['admin'], onOrder({ ...reason, upheld: true })],
  settleRefund: [['admin'], onOrder({ ...reason, status: 'due' })],
  listDriverLocks: [['admin']],
  listStatements: [['admin'], () => period],
  downloadStatements: [['admin'], () => period],
  listStatementInvoices: [['admin'], onSupplier(period)],
  downloadStatementInvoices: [['admin'], onSupplier(period)],
  listDeletions: [['admin']],
  getDeletionRecord: [['admin'], ({ deletion }) => ({ id: deletion.id })],
  eraseNow: [['admin'], ({ deletion }) => ({ id: deletion.id }), 'spoils'],
  listAllReviews: [['admin']],
  dismissReports: [['admin'], onReview()],
  hideReview: [['admin'], onReview(reason)],
  voidReview: [['admin'], onReview(reason), 'spoils'],
  listSuppliers: [['admin'], () => ({ q: 'yamuna', status: 'approved' })],
  createSupplier: [
    ['admin'],
    () => ({ name: 'New', ...CONNAUGHT_PLACE, serviceRadiusKm: 3, ownerPhone: newPhone() }),
  ],
  getSupplierFile: [['admin'], onSupplier()],
  getSupplierDocument: [['admin'], onSupplier({ kind: 'licence' })],
  listSupplierHistory: [['admin'], onSupplier()],
  inviteOwner: [['admin'], onSupplier({ ownerPhone: newPhone() })],
  approveSupplier: [['admin'], onSupplier({ checks: ['licence'] })],
  rejectSupplier: [['admin'], onSupplier(reason)],
  approveChanges: [['admin'], onSupplier({ checks: ['licence'] })],
  rejectChanges: [['admin'], onSupplier(reason)],
  suspendSupplier: [['admin'], onSupplier(reason), 'spoils'],
};

export const frameTable: Record<Exclude<ClientEvent, 'heartbeat'>, Required<[Row[0], Row[1]]>> = {
  'chat:send': [
    inChat,
    ({ order }) => ({ orderId: order.id, text: 'Hello', clientId: randomUUID() }),
  ],
  'driver:ping': [
    ['driver'],
    ({ order }) => ({
      orderId: order.id,
      ...CONNAUGHT_PLACE,
      heading: 90,
      at: new Date().toISOString(),
    }),
  ],
};
