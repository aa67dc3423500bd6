export { expect, type Page } from '@playwright/test';
export { CONNAUGHT_PLACE, newPhone, NOIDA, photo } from '../../apps/server/test/support/market';
export { expectAccessible } from './accessibility';
export { geolocationOf, test } from './fixtures';
export { CONNECTION_ERRORS } from './guard';
