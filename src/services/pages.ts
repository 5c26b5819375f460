/** The operator's own web pages, which both app stores ask for. */
export const PAGE_NAMES = [
  'terms',
  'privacy',
  'support',
  'accountDeletion',
] as const;
export type PageName = (typeof PAGE_NAMES)[number];

export const PAGE_TITLES: Record<PageName, string> = {
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  support: 'Support',
  accountDeletion: 'Account deletion',
};

export type PageAddresses = Record<PageName, string>;
