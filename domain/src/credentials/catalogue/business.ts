import { entries } from './entry';

const INSURANCE = entries(
  'insurance',
  { mustExpire: true, hints: ['Insurance'] },
  {
    public_liability: { label: 'Public liability insurance', aliases: ['PL', 'PLI', 'PL insurance'] },
    employers_liability: { label: "Employers' liability insurance", aliases: ['EL', 'EL insurance'] },
    professional_indemnity: { label: 'Professional indemnity insurance', aliases: ['PI', 'PI insurance'] },
    personal_accident: { label: 'Personal accident insurance' },
    tools: { label: 'Tools insurance', aliases: ['Tool insurance'] },
    hired_in_plant: { label: 'Hired-in plant insurance' },
  },
);

const MEMBERSHIPS = entries(
  'membership',
  {},
  {
    aa_member: {
      label: 'Arboricultural Association member',
      aliases: ['AA membership', 'TechArborA', 'MArborA', 'FArborA'],
      hints: ['AA', 'Arb Association', 'Arboricultural Association'],
      mustExpire: true,
    },
    isa: { code: 'ISA', label: 'International Society of Arboriculture' },
    icf: { code: 'ICF', label: 'Institute of Chartered Foresters' },
    rfs: { code: 'RFS', label: 'Royal Forestry Society' },
    cas: { code: 'CAS', label: 'Consulting Arborist Society' },
    fisa: { label: 'FISA member', aliases: ['FISA membership'], hints: ['FISA'] },
    bali: { label: 'BALI member', aliases: ['BALI membership'] },
  },
);

const ACCREDITATIONS = entries(
  'accreditation',
  {},
  {
    arb_ac: {
      label: 'ARB Approved Contractor',
      aliases: ['Arb Approved', 'AA Approved Contractor', 'Arboricultural Association Approved Contractor'],
      hints: ['AA', 'Arb Association', 'Arboricultural Association'],
      covers: ['ssip'],
    },
    ssip: { code: 'SSIP', label: 'Safety Schemes in Procurement, any member scheme', mustExpire: true },
    chas: {
      code: 'CHAS',
      label: 'Contractor health and safety assessment',
      covers: ['ssip'],
      mustExpire: true,
    },
    safecontractor: { label: 'SafeContractor', covers: ['ssip'], mustExpire: true },
    iso_9001: { code: 'ISO 9001', label: 'Quality management', mustExpire: true },
    iso_14001: { code: 'ISO 14001', label: 'Environmental management', mustExpire: true },
    iso_45001: { code: 'ISO 45001', label: 'Health and safety management', mustExpire: true },
    nhss_18: { code: 'NHSS 18', label: 'Highways landscape scheme', mustExpire: true },
    risqs: { code: 'RISQS', label: 'Rail supplier qualification', mustExpire: true },
    achilles_uvdb: { label: 'Achilles UVDB', aliases: ['UVDB'], hints: ['Achilles'], mustExpire: true },
    constructionline: { label: 'Constructionline', mustExpire: true },
    waste_carrier: {
      label: 'Waste carrier registration',
      aliases: ['Waste carrier licence', "Waste carrier's licence"],
    },
  },
);

export const BUSINESS_TYPES = [...INSURANCE, ...MEMBERSHIPS, ...ACCREDITATIONS];
