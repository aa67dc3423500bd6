import { Refusal } from '../../platform/refusal';
import { cityAt, type Spot } from '../places/geography';

/** What a query found with the fragments in `suppliers/reach`. */
interface Reach {
  available: boolean | null;
  inRadius: boolean | null;
  servedCities: string[];
}

export function supplierUnavailable(): Refusal {
  return new Refusal('supplier_unavailable', 'This supplier is not taking orders');
}

export function isInRange({ inRadius, servedCities }: Reach, door: Spot): boolean {
  const city = cityAt(door);
  return inRadius === true && city !== null && servedCities.includes(city);
}

export function requireReach(reach: Reach, door: Spot): void {
  if (!reach.available) throw supplierUnavailable();
  if (!isInRange(reach, door))
    throw new Refusal('out_of_range', 'This supplier does not deliver to that address');
}
