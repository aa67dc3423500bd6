import { customers, type Rows } from '../row';

export const couponRows = {
  listOffers: { who: customers },
  listCoupons: { who: ['admin'], input: () => ({ q: 'C', active: true }) },
  createCoupon: {
    who: ['admin'],
    input: ({ coupon }) => ({ ...coupon, code: `${coupon.code}B` }),
  },
  getCoupon: { who: ['admin'], input: ({ coupon }) => ({ code: coupon.code }) },
  updateCoupon: { who: ['admin'], input: ({ coupon }) => ({ ...coupon, perUserLimit: 2 }) },
} satisfies Rows;
