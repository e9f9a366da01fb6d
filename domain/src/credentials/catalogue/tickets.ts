import { entries } from './entry';

const UTILITY = entries(
  'ticket',
  { leastRoute: 'integrated', hints: ['UA', 'Utility arb'] },
  {
    ua1: { code: 'UA1', label: 'Basic electrical knowledge', aliases: ['BEK'] },
    ua2_1: { code: 'UA2.1', label: 'Utility species recognition', hints: ['UA', 'UA2', 'Utility arb'] },
    ua2_2: {
      code: 'UA2.2',
      label: 'Utility pruning from the ground',
      hints: ['UA', 'UA2', 'Utility arb'],
      needs: ['ua1', 'ua2_1'],
    },
    ua2_3: {
      code: 'UA2.3',
      label: 'Utility aerial pruning',
      hints: ['UA', 'UA2', 'Utility arb'],
      needs: ['ua2_2', 'cs38', 'cs39'],
    },
    ua3: { code: 'UA3', label: 'Utility arboriculture, unit 3' },
    ua4: { code: 'UA4', label: 'Utility arboriculture, unit 4' },
    ua5: { code: 'UA5', label: 'Utility surveyor' },
    dno_auth: {
      label: "Network operator's authorisation",
      aliases: ['DNO authorisation'],
      hints: ['DNO'],
      isPerIssuer: true,
    },
  },
);

const MACHINERY = entries(
  'ticket',
  { leastRoute: 'integrated' },
  {
    chipper: {
      label: 'Woodchipper',
      aliases: ['Manually fed woodchipper', 'Woodchipper operator'],
      isRefreshed: true,
    },
    stump_grinder: {
      label: 'Stump grinder',
      aliases: ['Stump grinding', 'Stump grinder operator'],
      isRefreshed: true,
    },
    brushcutter: {
      label: 'Brushcutter and trimmer',
      aliases: ['0014-26', 'Trimmer', 'Strimmer'],
      hints: ['201'],
      isRefreshed: true,
    },
    mewp_nptc: { label: 'NPTC MEWP operator', aliases: ['NPTC MEWP'], hints: ['MEWP'], isRefreshed: true },
    fmo: { code: 'FMO', label: 'Forest machine operator' },
    pa1: { code: 'PA1', label: 'Pesticides foundation', hints: ['Pesticides', 'Spraying'] },
    pa6: {
      code: 'PA6',
      label: 'Hand-held pesticide applicators',
      aliases: ['PA6A', 'PA6AW'],
      hints: ['Pesticides', 'Spraying'],
      needs: ['pa1'],
    },
  },
);

const FIRST_AID = entries(
  'ticket',
  { mustExpire: true, hints: ['First aid'] },
  {
    efaw: { code: 'EFAW', label: 'Emergency first aid at work' },
    faw: { code: 'FAW', label: 'First aid at work', covers: ['efaw'] },
    efaw_f: {
      code: 'EFAW+F',
      label: 'Emergency first aid at work + Forestry',
      aliases: ['Emergency first aid at work + F', 'EFAW + Forestry'],
      hints: ['First aid', 'First aid + F', 'Forestry first aid'],
      covers: ['efaw'],
    },
    faw_f: {
      code: 'FAW+F',
      label: 'First aid at work + Forestry',
      aliases: ['First aid at work + F', 'FAW + Forestry'],
      hints: ['First aid', 'First aid + F', 'Forestry first aid'],
      covers: ['faw', 'efaw_f', 'efaw'],
    },
  },
);

const SURVEYING = entries(
  'ticket',
  {},
  {
    tree_survey_basic: {
      label: 'Basic tree survey and inspection',
      hints: ['Tree inspection', 'Tree survey'],
    },
    pti: {
      code: 'PTI',
      label: 'Professional tree inspection',
      hints: ['Tree inspection', 'Tree survey'],
      leastRoute: 'integrated',
      isRefreshed: true,
    },
    qtra: { code: 'QTRA', label: 'Quantified tree risk assessment' },
    traq: { code: 'TRAQ', label: 'Tree risk assessment qualification' },
    valid: { label: 'VALID tree risk validator' },
    loler_inspector: {
      label: 'LOLER inspector',
      aliases: ['Thorough examination of arboricultural equipment'],
      hints: ['LOLER'],
      leastRoute: 'integrated',
    },
  },
);

const SITE_AND_ROAD = entries(
  'ticket',
  {},
  {
    fisa_refresher: {
      label: 'FISA refresher',
      hints: ['FISA'],
      mustExpire: true,
      leastRoute: 'integrated',
      isGroundChainsaw: true,
    },
    rolo: { code: 'ROLO', label: 'Register of land-based operatives' },
    sssts: { code: 'SSSTS', label: 'Site supervision safety training' },
    smsts: { code: 'SMSTS', label: 'Site management safety training' },
    driving_be: { label: 'Driving licence BE (trailer)', aliases: ['B+E'], hints: ['Driving licence'] },
    driving_c1: { label: 'Driving licence C1 (7.5 tonne)', aliases: ['C1'], hints: ['Driving licence'] },
  },
);

export const TICKET_TYPES = [...FIRST_AID, ...MACHINERY, ...UTILITY, ...SURVEYING, ...SITE_AND_ROAD];
