import { CONNAUGHT_PLACE, expect, type Page } from './index';

const KM_IN_DEGREES = 1 / 111.2;
export const kmNorth = (km: number) => ({ lat: CONNAUGHT_PLACE.lat + km * KM_IN_DEGREES });
export const cardOf = (page: Page, name: string) =>
  page.getByTestId('supplier-card').filter({ hasText: name });
export const expectListed = (page: Page, names: string[]) =>
  expect(page.getByTestId('supplier-name')).toHaveText(names);
