import type { Relation } from '@treejobs/domain/api/route';
import type { ratingContract } from '@treejobs/domain/ratings/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';
import { listDue, readBooking } from './bookings';
import { rate } from './rate';
import { listReviews } from './reviews';

/** The gate tries `applicant` first, so a worker who has since joined the business can't rate themselves. */
const sideOf = (relation: Relation | undefined) => (relation === 'applicant' ? 'applicant' : 'hirer');

export function ratingHandlers(services: Services): Handlers<typeof ratingContract> {
  const { db } = services;
  return {
    'POST /applications/{id}/rating': ({ caller, relation, params, body }) =>
      rate(services, { raterId: caller.id, side: sideOf(relation) }, params.id, body),
    'GET /applications/{id}/rating': ({ relation, params }) => readBooking(db, sideOf(relation), params.id),
    'GET /ratings/due': ({ caller, query }) => listDue(services, caller, query),
    'GET /users/{id}/ratings': ({ params, query }) => listReviews(db, 'hirer', params.id, query),
    'GET /businesses/{id}/ratings': ({ params, query }) => listReviews(db, 'applicant', params.id, query),
  };
}
