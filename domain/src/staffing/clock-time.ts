const TYPED_TIME = /^(?<hours>\d{1,2})(?:[:. ]?(?<minutes>[0-5]\d))?\s*(?:(?<half>[ap])\.?m\.?)?$/i;

/** Reads a time of day as people write it, "7.30", "0730", "8am" or "10 pm", into `HH:MM`. */
export function parseClockTime(typed: string): string | undefined {
  const { hours, minutes = '00', half } = TYPED_TIME.exec(typed.trim())?.groups ?? {};
  const hour = Number(hours);
  if (!(half ? hour >= 1 && hour <= 12 : hour < 24)) return undefined;
  const ofDay = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  return `${String(ofDay).padStart(2, '0')}:${minutes}`;
}
