import type { browse as english } from '../en/browse';

export const browse: typeof english = {};
