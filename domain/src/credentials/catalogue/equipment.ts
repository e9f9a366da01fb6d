import { entries } from './entry';

export const EQUIPMENT_TYPES = entries(
  'equipment',
  {},
  {
    rope: { label: 'Climbing rope', aliases: ['Climbing line'], lolerMonths: 6 },
    harness: { label: 'Harness', aliases: ['Climbing harness'], lolerMonths: 6 },
    connector: { label: 'Connector', aliases: ['Karabiner', 'Carabiner'], lolerMonths: 6 },
    lanyard: { label: 'Lanyard', aliases: ['Strop', 'Flip line'], lolerMonths: 6 },
    mewp: { label: 'MEWP', aliases: ['Cherry picker'], lolerMonths: 6 },
    sling: { label: 'Sling', lolerMonths: 6 },
    shackle: { label: 'Shackle', lolerMonths: 6 },
    rigging_kit: { label: 'Rigging kit', aliases: ['Rigging rope', 'Lowering device'], lolerMonths: 12 },
    chainsaw: { label: 'Chainsaw' },
    chipper_machine: { label: 'Chipper (machine)', aliases: ['Chipper', 'Woodchipper'] },
    grinder_machine: { label: 'Stump grinder (machine)', aliases: ['Grinder', 'Stump grinder'] },
  },
);
