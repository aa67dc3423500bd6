import { account } from './account';
import { approval } from './approval';
import { browsing } from './browsing';
import { counting } from './counting';
import { driving } from './driving';
import { numbers } from './numbers';
import { ordering } from './ordering';
import { problems } from './problems';
import { schedules } from './schedules';
import { selling } from './selling';
import { trust } from './trust';

/** Every screen of the app, in each state worth seeing. */
export const screenGroups = {
  selling,
  ordering,
  browsing,
  account,
  numbers,
  driving,
  counting,
  problems,
  trust,
  schedules,
  approval,
};
