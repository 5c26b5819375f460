import type { PageAddresses } from '../../src/services/pages';

/** Development has no operator, so its links lead to the domain kept for examples. */
export const EXAMPLE_PAGES: PageAddresses = {
  privacy: 'https://example.com/#privacy',
  terms: 'https://example.com/#terms',
  support: 'https://example.com/#support',
  accountDeletion: 'https://example.com/#account-deletion',
};
