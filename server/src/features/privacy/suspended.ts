import type { SignIn } from '@treejobs/domain/accounts/contract';
import { Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { withPassword, wrongCredentials } from '../accounts/sign-in';
import { findTakeDown } from '../moderation/standing';

/** A suspended person has no session, so each thing that they may still do takes their address and password. */
export function identifySuspended(services: Services, given: typeof SignIn.infer, ip: string) {
  return withPassword(services, { ...given, ip }, wrongCredentials(), async ({ db }, userId) => {
    const suspension = await findTakeDown(db, { kind: 'person', targetId: userId });
    if (!suspension) throw new Refusal('conflict', "Your account isn't suspended. Sign in as usual.");
    return { userId, suspensionId: suspension.id };
  });
}
