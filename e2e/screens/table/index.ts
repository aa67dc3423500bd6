import { account } from './account';
import { approval } from './approval';
import { browsing } from './browsing';
import { driving } from './driving';
import { ordering } from './ordering';
import { selling } from './selling';

/** Every screen of the app, in each state worth seeing. */
export const screenGroups = { selling, ordering, browsing, account, driving, approval };
