/** No case, accents or apostrophes, so that "sian obrien" finds Siân O’Brien. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’]/gu, '');
