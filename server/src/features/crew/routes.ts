import type { crewContract } from '@treejobs/domain/crew/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';
import type { Caller } from '../access/caller';
import { holderFor } from '../credentials/holder';
import { addCheck, checksOf, undoCheck } from './checks';
import { readMatrix } from './matrix';
import { matrixCsv } from './matrix-csv';
import { findPair, listRegulars, markRegular, unmarkRegular } from './regulars';
import { answerShare, askToShare, listShares } from './sharing';

const businessOf = (caller: Caller) => holderFor(caller, 'business').ownerId;
const pairOf = (caller: Caller, userId: string) => ({ businessId: businessOf(caller), userId });

export function crewHandlers(services: Services): Handlers<typeof crewContract> {
  const { db } = services;
  return {
    'GET /regulars': ({ caller, query }) => listRegulars(db, businessOf(caller), query),
    'PUT /regulars/{id}': ({ caller, params }) => markRegular(services, pairOf(caller, params.id)),
    'DELETE /regulars/{id}': ({ caller, params }) => unmarkRegular(db, pairOf(caller, params.id)),
    'POST /regulars/{id}/ask': ({ caller, params }) =>
      askToShare(services, pairOf(caller, params.id), caller.id),

    'GET /crew-shares': ({ caller, query }) => listShares(db, caller.id, query),
    'PUT /crew-shares/{id}': ({ params }) => answerShare(services, params.id, 'sharing'),
    'DELETE /crew-shares/{id}': ({ params }) => answerShare(services, params.id, 'declined'),

    'GET /crew/matrix': ({ caller }) => readMatrix(services, businessOf(caller)),
    'GET /crew/matrix.csv': async ({ caller }) => matrixCsv(await readMatrix(services, businessOf(caller))),

    async 'GET /users/{id}/crew-notes'({ caller, params }) {
      const pair = pairOf(caller, params.id);
      const [seat, regular, checks] = await Promise.all([
        findPair(db, 'teamMembers', pair),
        findPair(db, 'regulars', pair),
        checksOf(db, pair),
      ]);
      return { isTeamMember: seat !== undefined, isRegular: regular !== undefined, checks };
    },
    'PUT /credentials/{id}/check': ({ caller, params, body }) =>
      addCheck(services, pairOf(caller, caller.id), params.id, body.revision),
    'DELETE /credentials/{id}/check': ({ caller, params }) =>
      undoCheck(services, businessOf(caller), params.id),
  };
}
