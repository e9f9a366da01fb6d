export const TIP_MATERIALS = {
  cleanWoodchip: 'Clean woodchip',
  leafyChip: 'Leafy or conifer chip',
  chipWithLogs: 'Chip with logs',
  hardwoodLogs: 'Hardwood logs',
  softwoodLogs: 'Softwood logs',
  rings: 'Rings',
  cordwood: 'Cordwood',
  largeStems: 'Large stems',
  brash: 'Brash',
  greenWaste: 'Hedge cuttings and green waste',
  stumpGrindings: 'Stump grindings',
  stumps: 'Stumps and roots',
} as const;
export type TipMaterial = keyof typeof TIP_MATERIALS;
