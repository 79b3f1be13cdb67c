import type { titles as english } from '../en/titles';

export const titles: typeof english = {};
