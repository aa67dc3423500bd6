export { AddressBlock } from './AddressBlock';
export { ItemLines, PriceBreakdown } from './Bill';
export { OrderCard } from './OrderCard';
export { OrderStatusPill, PaymentPill } from './OrderPills';
export { OrderSteps } from './OrderSteps';
