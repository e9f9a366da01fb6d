import { entries } from './entry';

const IPAF = entries(
  'card',
  { mustExpire: true, hints: ['IPAF', 'PAL', 'MEWP'] },
  {
    ipaf_1a: { code: 'IPAF 1a', label: 'Static vertical lift', aliases: ['PAL 1a'] },
    ipaf_1b: { code: 'IPAF 1b', label: 'Static boom', aliases: ['PAL 1b'] },
    ipaf_3a: { code: 'IPAF 3a', label: 'Mobile vertical lift', aliases: ['PAL 3a'] },
    ipaf_3b: { code: 'IPAF 3b', label: 'Mobile boom', aliases: ['PAL 3b'] },
  },
);

const STREET_WORKS = entries(
  'card',
  { mustExpire: true, hints: ['NRSWA', 'Street works'] },
  {
    nrswa_la: {
      code: 'NRSWA LA',
      label: 'Location and avoidance of underground apparatus',
      aliases: ['NRSWA unit 1', 'Street works unit 1', 'Street works LA'],
    },
    nrswa_o1: {
      code: 'NRSWA O1',
      label: 'Signing, lighting and guarding',
      aliases: ['NRSWA unit 2', 'Street works unit 2', 'Street works O1'],
    },
    nrswa_s1: {
      code: 'NRSWA S1',
      label: 'Monitoring signing, lighting and guarding',
      aliases: ['NRSWA unit 10', 'Street works unit 10', 'Street works S1'],
    },
  },
);

const SITE_ACCESS = entries(
  'card',
  {},
  {
    pts: {
      code: 'PTS',
      label: 'Personal track safety',
      aliases: ['PTS AC', 'PTS DCCR', 'Sentinel'],
      mustExpire: true,
    },
    cscs: { code: 'CSCS', label: 'Construction skills card', mustExpire: true },
    liss: {
      code: 'LISS/CSCS',
      label: 'Land-based skills card',
      aliases: ['BALI card'],
      needs: ['rolo'],
      mustExpire: true,
    },
    nhss_12d: {
      code: 'NHSS 12D',
      label: 'Temporary traffic management',
      aliases: ['12D', ...[1, 2, 3, 4, 5, 6, 7].map((module) => `12D M${module}`)],
      hints: ['Traffic management'],
      mustExpire: true,
    },
    shea_power: { label: 'EUSR SHEA Power', hints: ['EUSR', 'SHEA'] },
    cpcs: { code: 'CPCS', label: 'Construction plant competence card' },
    npors: { code: 'NPORS', label: 'Plant operator card' },
  },
);

export const CARD_TYPES = [...SITE_ACCESS, ...IPAF, ...STREET_WORKS];
