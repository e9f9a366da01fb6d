import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { SitePage } from '@treejobs/domain/site/contract';
import { PAGES, type PageName } from '@treejobs/domain/site/pages';
import type { Config } from '../../platform/config';
import { unlessGone } from '../../platform/disk';
import { notFound } from '../../platform/http/refusal';
import { DEFAULT_PAGES } from './default-pages';

const isPage = (name: string): name is PageName => Object.hasOwn(PAGES, name);

/** A heading, a list item or a numbered clause starts a block, and so does whatever follows a heading or an empty line. */
const BLOCK_BREAK = /\n\s*\n|\n(?=\s*(?:#+|[-*]|\d+\.[\d.]*|\([a-z]+\)) )|(?<=^#+ .*)\n/m;

function toBlock(written: string): SitePage['blocks'][number] {
  const text = written
    .trim()
    .replace(/\s+/g, ' ')
    .replaceAll('**', '')
    .replace(/\[([^[\]]+)\]\(([^()\s]+)\)/g, '$1 ($2)');
  const [mark = ''] = /^(#+|[-*]) /.exec(text) ?? [];
  if (mark === '') return { kind: 'paragraph', text };
  return { kind: mark.startsWith('#') ? 'heading' : 'item', text: text.slice(mark.length) };
}

/** The operator's own file is read each time, so an edit needs no restart. */
export async function readPage({ dataDir, operator }: Config, name: string): Promise<SitePage> {
  if (!isPage(name)) throw notFound();
  const own = await readFile(join(dataDir, 'pages', `${name}.md`), 'utf8').catch(unlessGone);
  const text = own?.trim() || DEFAULT_PAGES[name](operator.name ?? 'the operator of this service');
  return {
    blocks: text.replaceAll('\r', '').split(BLOCK_BREAK).map(toBlock),
    operator: {
      name: operator.name ?? null,
      email: operator.email ?? null,
      address: operator.address ?? null,
    },
  };
}
