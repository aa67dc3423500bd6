export { AddressBlock } from './AddressBlock';
export { ItemisedBill, PriceBreakdown } from './Bill';
export { OrderBill } from './OrderBill';
export { OrderSlip } from './OrderSlip';
export { OrderStatusPill, PaymentPill } from './OrderPills';
export { OrderSteps } from './OrderSteps';
export { describeDeposit, describeDoorSum, EmptiesStepper } from './Deposit';
