export { AddressBlock } from './AddressBlock';
export { ItemLines, PriceBreakdown } from './Bill';
export { OrderSlip } from './OrderSlip';
export { OrderStatusPill, PaymentPill } from './OrderPills';
export { OrderSteps } from './OrderSteps';
