/** The pages that anyone can read, and that the operator fills in. */
export const PAGES = { terms: 'Terms of use', privacy: 'Privacy policy', contact: 'Contact us' } as const;
export type PageName = keyof typeof PAGES;
