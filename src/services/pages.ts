/** The operator's own web pages, which both app stores ask for. */
export type PageName = 'privacy' | 'terms' | 'support' | 'accountDeletion';

export type PageAddresses = Record<PageName, string>;
