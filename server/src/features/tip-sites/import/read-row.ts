import { formatPence, parsePounds } from '@treejobs/domain/money/pence';
import type { PostcodeLookup } from '@treejobs/domain/postcodes/lookup';
import { orNothing } from '@treejobs/domain/text/nothing';
import { TipSiteFields } from '@treejobs/domain/tip-sites/contract';
import { SITE_FACTS, type SiteFact } from '@treejobs/domain/tip-sites/kinds';
import { type } from 'arktype';
import { type Facts, identityOf, NO_FACTS, toFacts } from '../facts';
import { readMaterials } from './materials';
import type { SheetRow } from './sheet';

export interface ListedSite {
  identity: string;
  /** Only those that the file has a column for. */
  facts: Partial<Facts>;
  /** Left out where the file doesn't say. */
  isVerified: boolean | undefined;
}

/** A spreadsheet saves a currency cell as a bare number. */
function readFee(cell: string): string {
  const pence = parsePounds(cell);
  if (pence === undefined) return cell;
  return pence === 0 ? 'Free' : formatPence(pence);
}

function readVerified(cell = ''): boolean | undefined {
  if (cell === '') return undefined;
  if (/^(y|yes|true|1|x|✓|verified)$/i.test(cell)) return true;
  if (/^(n|no|false|0|unverified)$/i.test(cell)) return false;
  throw new Error(`Verified must be yes or no, not "${cell}".`);
}

/** Holds a row to the rules of the app's own form. Throws what is wrong with it. */
export async function readRow(
  postcodes: PostcodeLookup,
  { cells, overflows }: SheetRow,
): Promise<ListedSite> {
  if (overflows) {
    throw new Error('There are more values than headings. Put quotes around a value that has a comma in it.');
  }
  const tidied = Object.entries(cells).map(([column, cell]) => [column, orNothing(cell)]);
  const { verified, accepts = '', fee, ...plain }: SheetRow['cells'] = Object.fromEntries(tidied);
  const fields = TipSiteFields({
    ...plain,
    accepts: readMaterials(accepts),
    ...(fee !== undefined && { fee: readFee(fee) }),
  });
  if (fields instanceof type.errors) {
    throw new Error(
      fields.map(({ path, message }) => `${SITE_FACTS[path[0] as SiteFact]}: ${message}`).join(' '),
    );
  }
  const facts = await toFacts(postcodes, fields);
  return { identity: identityOf({ ...NO_FACTS, ...facts }), facts, isVerified: readVerified(verified) };
}
