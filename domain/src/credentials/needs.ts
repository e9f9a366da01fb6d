import { type CredentialType, credentialType } from './catalogue';

/** The entry requirements of these tickets that their holder has not logged. They are only ever asked after. */
export function missingNeeds(
  tickets: readonly CredentialType[],
  held: readonly { type: string }[],
): CredentialType[] {
  const logged = [...tickets, ...held.flatMap(({ type }) => credentialType(type) ?? [])];
  const covered = new Set(logged.flatMap(({ id, covers = [] }) => [id, ...covers]));
  const needed = new Set(tickets.flatMap(({ needs = [] }) => needs));
  return [...needed].flatMap((id) => (covered.has(id) ? [] : (credentialType(id) ?? [])));
}
