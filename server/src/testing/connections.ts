import type { Member } from './members';

/** Connects two people on a plan, and gives the second one's entry for the first. */
export async function connect(inviter: Member, scanner: Member) {
  const { code } = await inviter.api('POST /invites');
  return scanner.api('POST /invites/{code}/accept', { params: { code } });
}
