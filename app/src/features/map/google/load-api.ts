/// <reference types="google.maps" />

const globals = window as unknown as Record<string, unknown>;
const failureListeners = new Set<() => void>();
let attempts = 0;
let isLoaded = false;

function fail() {
  isLoaded = false;
  for (const listener of failureListeners) listener();
}

/**
 * Loads the Maps JavaScript API, and returns a function that stops listening. A refused key is reported
 * only after the script has loaded, so onFailure can follow onLoad. Unlike Google's own loader, this
 * starts afresh after a refusal or a stall.
 */
export function loadGoogleMaps(key: string, onLoad: () => void, onFailure: () => void): () => void {
  failureListeners.add(onFailure);
  if (isLoaded) onLoad();
  else addScript(key, onLoad, onFailure);
  return () => failureListeners.delete(onFailure);
}

function addScript(key: string, onLoad: () => void, onFailure: () => void) {
  const isWanted = () => failureListeners.has(onFailure);
  // A new name makes a new address, so the browser doesn't queue this behind a request that has stalled.
  const callback = `onGoogleMaps${++attempts}`;
  globals[callback] = () => {
    isLoaded = true;
    if (isWanted()) onLoad();
  };
  globals.gm_authFailure = fail;
  // The script won't run again while the refused copy is there.
  if (window.google) Reflect.deleteProperty(window.google, 'maps');

  const script = document.createElement('script');
  const query = new URLSearchParams({
    key,
    callback,
    loading: 'async',
    libraries: 'maps',
    v: 'quarterly',
    region: 'GB',
    language: 'en-GB',
  });
  script.src = `https://maps.googleapis.com/maps/api/js?${query}`;
  script.onerror = () => isWanted() && onFailure();
  document.head.append(script);
}
