import { entries } from './entry';

const GROUND = ['cs30', 'cs31'];
const AERIAL = [...GROUND, 'cs38', 'cs39'];

/** Unit numbers are only hints: 202 is cross-cutting in the 2012 series and small felling in the current one. */
export const CHAINSAW_TYPES = entries(
  'csCode',
  { leastRoute: 'independent' },
  {
    cs30: {
      code: 'CS30',
      label: 'Chainsaw maintenance and cross-cutting',
      aliases: ['0020-03', '0039-20', '0039 unit 201', 'CS30.1 and CS30.2', 'Maintenance and cross-cutting'],
      hints: ['201', '202', 'CS30.1', 'CS30.2', 'Chainsaw', 'Cross-cutting'],
    },
    cs31: {
      code: 'CS31',
      label: 'Felling small trees, up to 380 mm',
      aliases: [
        '0020-04',
        '0039-21',
        '0039 unit 202',
        'Small fell',
        'Small trees',
        'Small trees up to 380 mm',
        'Felling small trees',
        'Felling and processing trees up to 380 mm',
      ],
      hints: ['202', '203', 'Chainsaw', 'Felling'],
      needs: ['cs30'],
    },
    cs30_31: {
      code: 'CS30/31',
      label: 'Ground-based chainsaw',
      aliases: ['0020-12', 'Ground-based chainsaw operator'],
      hints: ['201', '202', '203', 'Chainsaw'],
      covers: GROUND,
      isCombined: true,
    },
    cs32: {
      code: 'CS32',
      label: 'Felling trees over 380 mm',
      aliases: [
        '0021-11',
        'Medium fell',
        'Medium trees',
        'Trees over 380 mm',
        'Felling and processing trees over 380 mm',
      ],
      hints: ['301', 'Felling'],
      needs: GROUND,
    },
    cs33: {
      code: 'CS33',
      label: 'Felling large trees',
      aliases: ['Large fell', 'Large trees'],
      hints: ['Felling'],
      needs: ['cs32'],
    },
    cs34: {
      code: 'CS34',
      label: 'Single windblown tree',
      aliases: ['Single windblown', 'Individual windblown trees'],
      hints: ['302', '0021-02', 'Windblown', 'Windblow'],
      needs: [...GROUND, 'cs32'],
    },
    cs35: {
      code: 'CS35',
      label: 'Multiple windblown trees',
      aliases: ['Multiple windblown'],
      hints: ['302', '0021-02', 'Windblown', 'Windblow'],
      needs: [...GROUND, 'cs32'],
    },
    cs38: {
      code: 'CS38',
      label: 'Tree climbing and aerial rescue',
      aliases: ['0020-13', '0039-22', 'Tree climbing and rescue', 'Climbing and aerial rescue'],
      hints: ['203', '206', '306', 'Climbing', 'Tree climbing', 'Aerial rescue'],
    },
    cs39: {
      code: 'CS39',
      label: 'Chainsaw from a rope and harness',
      aliases: [
        '0021-08',
        'Aerial cutting',
        'Aerial cutting of trees with a chainsaw using free-fall techniques',
      ],
      hints: ['308', 'Free-fall'],
      needs: [...GROUND, 'cs38'],
    },
    cs40: {
      code: 'CS40',
      label: 'Aerial pruning',
      aliases: ['0021-07', '0021-13', 'Aerial tree pruning'],
      hints: ['307'],
      needs: AERIAL,
    },
    cs41: {
      code: 'CS41',
      label: 'Aerial rigging',
      aliases: ['0021-09', 'Aerial tree rigging', 'Dismantling', 'Sectional felling'],
      hints: ['309', 'Rigging'],
      needs: AERIAL,
    },
    cs42: { code: 'CS42', label: 'Stump protection' },
    cs43: { code: 'CS43', label: 'Felling utility poles', needs: ['cs30'] },
    // What CS44 stood for is unconfirmed, so only its code is matched.
    cs44: { code: 'CS44', label: 'CS44', hints: ['Partly blown or standing stems'] },
    cs45: { code: 'CS45', label: 'Arboricultural ground worker', hints: ['207'] },
    cs46: { code: 'CS46', label: 'Re-pollarding, up to 5 m', aliases: ['Re-pollarding'] },
    cs47: { code: 'CS47', label: 'Chainsaw from a MEWP', hints: ['310', '0021-10', 'MEWP'], needs: GROUND },
    cs48: { code: 'CS48', label: 'Powered pole pruner', aliases: ['Pole pruner'] },
    cs50: {
      code: 'CS50',
      label: 'Emergency tree work',
      aliases: ['0021-05', 'Emergency tree work operations', 'Damaged trees'],
      hints: ['305'],
      needs: GROUND,
    },
    assisted_fell: { label: 'Assisted felling', hints: ['304', '0021-04', 'Felling'], needs: ['cs31'] },
  },
);
