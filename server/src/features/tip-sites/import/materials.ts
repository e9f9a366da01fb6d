import { idsOf } from '@treejobs/domain/text/labels';
import { TIP_MATERIALS, type TipMaterial } from '@treejobs/domain/tip-sites/materials';

/**
 * Names for each material, without spaces or a closing "s". Plain "chip" is read as clean chip, because
 * sending a leafy load to a site that refuses it wastes the trip.
 */
const NAMES: Record<TipMaterial, RegExp> = {
  cleanWoodchip: /^((clean|mixed|any|all)?(arb|wood|hardwood)?chip(ping)?|mulch)$/,
  leafyChip: /^(leafy|(leafy|conifer|leylandii|green|dirty|mixed|any|all)(wood)?chip(ping)?)$/,
  chipWithLogs: /^(wood)?chip(ping)?s?(mixed)?with(some)?log$/,
  hardwoodLogs: /^(hardwood(log)?|(mixed|any|all)?log|firewood)$/,
  softwoodLogs: /^(softwood(log)?|coniferlog|(mixed|any|all)?log|firewood)$/,
  rings: /^(log|hardwood|softwood)?(ring|round)$/,
  cordwood: /^cord(wood)?$/,
  largeStems: /^((large|big)?(stem|trunk|butt)|(large|big)(timber|wood))$/,
  brash: /^(brash|brush(wood)?|branch(e)?)$/,
  greenWaste: /^((green|garden)waste|hedge(cutting|clipping|trimming)|pruning)$/,
  stumpGrindings: /^(stump)?grinding$/,
  stumps: /^((tree)?stump|root(ball|plate)?)$/,
};
const EVERYTHING = /^(all|any|anything|everything|(all|any)(arb|tree)waste)$/;
const SEPARATOR = /[,;/|+&\n•]|\b(?:and|or)\b/i;

function materialsCalled(name: string): TipMaterial[] {
  const bare = name
    .toLowerCase()
    .replace(/\bonly\b|[^a-z\d]/g, '')
    .replace(/s$/, '');
  return idsOf(TIP_MATERIALS).filter((id) => EVERYTHING.test(bare) || NAMES[id].test(bare));
}

/** Reads "Woodchip & logs". Any other words, "no conifer" among them, are refused rather than guessed at. */
export function readMaterials(cell: string): TipMaterial[] {
  const names = cell.split(SEPARATOR).filter((name) => /[\p{L}\d]/u.test(name));
  const unknown = names.find((name) => materialsCalled(name).length === 0);
  if (unknown) {
    const known = Object.values(TIP_MATERIALS).join(', ').toLowerCase();
    throw new Error(`"${unknown.trim()}" isn't a material. Put conditions in the notes, and use: ${known}.`);
  }
  return names.flatMap(materialsCalled);
}
