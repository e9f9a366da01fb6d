type Signs = [pattern: RegExp, name: string][];

/** The first match wins, since each browser also claims to be those below it. */
const BROWSERS: Signs = [
  [/Edg(e|A|iOS)?\//, 'Edge'],
  [/OPR\//, 'Opera'],
  [/SamsungBrowser\//, 'Samsung Internet'],
  [/Firefox\/|FxiOS\//, 'Firefox'],
  [/Chrome\/|CriOS\//, 'Chrome'],
  [/Safari\//, 'Safari'],
  [/CFNetwork\/|okhttp\//, 'The app'],
];

const SYSTEMS: Signs = [
  [/iPhone/, 'iPhone'],
  [/iPad/, 'iPad'],
  [/CFNetwork\//, 'iPhone or iPad'],
  [/Android|okhttp\//, 'Android'],
  [/Windows/, 'Windows'],
  [/CrOS/, 'Chromebook'],
  [/Macintosh/, 'Mac'],
  [/Linux/, 'Linux'],
];

/** Made only of our own words, so that the header itself is never stored or shown. */
export function deviceName(userAgent = ''): string | null {
  const names = [BROWSERS, SYSTEMS].flatMap(
    (signs) => signs.find(([pattern]) => pattern.test(userAgent))?.[1] ?? [],
  );
  return names.join(' on ') || null;
}
