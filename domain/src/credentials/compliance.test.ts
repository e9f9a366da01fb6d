import { expect, it } from 'vitest';
import { checkCompliance } from './compliance';

const DAYS = { today: '2027-07-01', jobEndDate: '2027-07-20' };

function held(type: string, details = {}) {
  return { id: type, type, route: 'independent' as const, expiresOn: null, hasScan: false, ...details };
}
const check = (required: string, ...credentials: ReturnType<typeof held>[]) =>
  checkCompliance([required], credentials, DAYS).requirements[0];

it('needs every requirement, and passes a job that has none', () => {
  expect(checkCompliance([], [], DAYS).ok).toBe(true);
  expect(checkCompliance(['cs38', 'cs39'], [held('cs38'), held('cs39')], DAYS).ok).toBe(true);
  expect(checkCompliance(['cs38', 'cs39'], [held('cs38')], DAYS)).toMatchObject({
    ok: false,
    requirements: [{ state: 'held' }, { state: 'missing', label: 'CS39 Chainsaw from a rope and harness' }],
  });
});

it.each([
  ['cs30_31', 'cs31', 'held'],
  ['faw_f', 'efaw', 'held'],
  ['arb_ac', 'ssip', 'held'],
  ['chas', 'ssip', 'held'],
  ['faw', 'efaw_f', 'missing'],
  ['cs39', 'cs38', 'missing'],
  ['cs32', 'cs33', 'missing'],
  ['ipaf_3b', 'ipaf_1b', 'missing'],
  ['aa_member', 'arb_ac', 'missing'],
  ['other', 'other', 'missing'],
])('holding %s leaves %s %s', (type, required, state) => {
  expect(check(required, held(type))?.state).toBe(state);
});

it.each([
  ['cs31', 'integrated', 'missing'],
  ['cs31', 'attendance', 'missing'],
  ['chipper', 'integrated', 'held'],
  ['chipper', 'attendance', 'missing'],
  ['fisa_refresher', 'attendance', 'missing'],
  ['tree_survey_basic', 'attendance', 'held'],
])('%s gained by the %s route is %s', (type, route, state) => {
  expect(check(type, held(type, { route }))?.state).toBe(state);
});

it('counts the renewed record in either order', () => {
  const old = held('cs38', { id: 'old', expiresOn: '2027-06-30', hasScan: true });
  const renewed = held('cs38', { id: 'renewed', expiresOn: '2032-06-30' });
  expect(check('cs38', old)).toMatchObject({ state: 'expired', credentialId: 'old', hasScan: true });
  expect(check('cs38', old, renewed)).toMatchObject({
    state: 'held',
    credentialId: 'renewed',
    hasScan: false,
  });
  expect(check('cs38', renewed, old)).toEqual(check('cs38', old, renewed));
});

it('prefers the record with a scan when two last as long', () => {
  expect(check('cs30', held('cs30'), held('cs30_31', { hasScan: true }))?.credentialId).toBe('cs30_31');
});

it.each([
  ['2027-06-30', 'expired', false],
  ['2027-07-01', 'held', true],
  ['2027-07-19', 'held', true],
  ['2027-07-20', 'held', false],
])('for a job ending on 20 July, an expiry of %s is %s', (expiresOn, state, lapsesBeforeJobEnds) => {
  expect(check('pts', held('pts', { expiresOn }))).toMatchObject({ state, lapsesBeforeJobEnds });
});

it('has no end to lapse before on an open-ended job', () => {
  const credentials = [held('pts', { expiresOn: '2027-07-02' })];
  const { requirements } = checkCompliance(['pts'], credentials, { ...DAYS, jobEndDate: null });
  expect(requirements[0]?.lapsesBeforeJobEnds).toBe(false);
});
