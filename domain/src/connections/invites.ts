export const INVITE_DAYS = 7;
/** Large, because the app sorts and searches the whole list itself, so that both work with no signal. */
export const CONTACTS_A_PAGE = 500;

export const NOT_OUR_LINK =
  "That isn't a Tree Jobs invitation link. Paste the whole link that you were sent.";

export const invitePath = (code: string) => `/connect/${code}`;

/** The code in an invitation link, which may come with the words that it was shared with. */
export function codeInLink(text: string): string | undefined {
  return /\/connect\/([0-9a-f]{32})\b/i.exec(text)?.[1]?.toLowerCase();
}
