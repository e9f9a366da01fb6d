import { find } from 'linkifyjs';

export interface TextRun {
  text: string;
  /** Where this run starts in the whole text. */
  start: number;
  href?: string;
}

const WEB = /^https?:\/\//i;

/** A missed space makes "early.It was" an Italian address, so one with no scheme must look meant. */
const LOOKS_MEANT = /^(https?:\/\/|www\.|[^/]+\.(uk|com|org|net|scot|wales|cymru)([/?#]|$))/i;

/** Cuts text into plain runs and web links. Joined up again, the runs are exactly the text. */
export function splitLinks(text: string): TextRun[] {
  const runs: TextRun[] = [];
  let done = 0;
  for (const { value, href, start, end } of find(text, 'url', { defaultProtocol: 'https' })) {
    if (!WEB.test(href) || !LOOKS_MEANT.test(value)) continue;
    runs.push({ text: text.slice(done, start), start: done }, { text: value, start, href });
    done = end;
  }
  return [...runs, { text: text.slice(done), start: done }].filter((run) => run.text !== '');
}
