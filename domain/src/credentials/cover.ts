import { formatPence, parsePounds } from '../money/pence';

const MILLION = 100_000_000;
const THOUSAND = 100_000;
/** The figure ends on a digit, or a run of spaces would be scanned once for each of them. */
const SHORTHAND = /^(?<figure>.*\d)\s*(?:(?<millions>m|mn|mil|mill|million)|k|thousand)$/i;

const MIN_COVER_PENCE = 100 * 100;
export const MAX_COVER_PENCE = 1000 * MILLION;

/** Reads a sum insured as people write it, "5m", "£2.5 million", "500k" or "£5,000,000", into pence. */
export function parseCover(typed: string): number | undefined {
  const { figure, millions } = SHORTHAND.exec(typed.trim())?.groups ?? {};
  if (!figure) return parsePounds(typed);
  const hundredths = parsePounds(figure);
  return hundredths && (hundredths * (millions ? MILLION : THOUSAND)) / 100;
}

/** "£5m", "£2.5m" or "£500,000". It never rounds, so `parseCover` reads it back. */
export function formatCover(pence: number): string {
  return pence >= MILLION && pence % (MILLION / 100) === 0 ? `£${pence / MILLION}m` : formatPence(pence);
}

/** A number is pence, and text is pounds. */
export function readCover(typed: number | string): { pence: number } | { message: string } {
  const pence = typeof typed === 'number' ? typed : parseCover(typed);
  if (pence === undefined || !Number.isInteger(pence) || pence < MIN_COVER_PENCE) {
    return { message: 'Enter the whole sum, like 5m or £5,000,000.' };
  }
  return pence > MAX_COVER_PENCE ? { message: `Enter ${formatCover(MAX_COVER_PENCE)} or less.` } : { pence };
}
