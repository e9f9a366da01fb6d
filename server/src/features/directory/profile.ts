import type { PublicProfile } from '@treejobs/domain/directory/contract';
import { isStandIn } from '@treejobs/domain/privacy/stand-in';
import { notFound } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { peopleById } from '../accounts/people';
import { cpdTotals } from '../cpd/totals';
import { credentialsOf, withoutPrivateFields } from '../credentials/queries';
import { isTakenDown } from '../moderation/standing';
import { ratingSummaries, UNRATED } from '../ratings/summaries';
import { isListedWorker } from './listing';

/** Listed or not, anyone who has set up a profile has one, since their name links to it wherever it shows. */
export async function readProfile(
  services: Pick<Services, 'db' | 'clock' | 'config'>,
  id: string,
): Promise<PublicProfile> {
  const { db } = services;
  const person = (await peopleById(db, [id])).get(id);
  if (!person?.displayName || isStandIn(id) || (await isTakenDown(db, 'person', id))) throw notFound();
  const today = services.clock.today();
  const [held, cpd, ratings, isListed] = await Promise.all([
    credentialsOf(db, [id], today),
    cpdTotals(db, id, today),
    ratingSummaries(db, [id]),
    isListedWorker(services, id),
  ]);
  const credentials = (held.get(id) ?? []).map(withoutPrivateFields);
  return { ...person, credentials, cpd, rating: ratings.get(id) ?? UNRATED, isListed };
}
