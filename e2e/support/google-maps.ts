/// <reference types="google.maps" />
import type { Page } from '@playwright/test';

/**
 * - `working` draws a map.
 * - `refused` draws it and then calls gm_authFailure, as Google does for a bad key.
 * - `blank` loads the script but never any tiles.
 * - `stalled` never answers.
 * - `unreachable` fails at once.
 */
type GoogleBehaviour = 'working' | 'refused' | 'blank' | 'stalled' | 'unreachable';

/**
 * Answers for Google in the browser, so no request leaves it. The stand-in follows the API's published
 * types: it shows how the app copes, not that Google would accept the calls.
 */
export async function mockGoogleMaps(page: Page, behaviour: GoogleBehaviour) {
  const google = { behaviour, keysAsked: [] as (string | null)[] };

  await page.route('https://maps.googleapis.com/**', async (route) => {
    const query = new URL(route.request().url()).searchParams;
    google.keysAsked.push(query.get('key'));
    if (google.behaviour === 'stalled') return;
    if (google.behaviour === 'unreachable') return route.abort();
    const body = `(${standIn})(...${JSON.stringify([google.behaviour, query.get('callback')])})`;
    await route.fulfill({ contentType: 'text/javascript', body });
  });

  return google;
}

/** Runs in the page, so it can use nothing from outside itself. */
function standIn(behaviour: GoogleBehaviour, callback: string) {
  type Place = google.maps.LatLngLiteral;

  function createMap(element: HTMLElement, options: { center: Place; zoom: number }) {
    const events = new EventTarget();
    const fire = (name: string) => events.dispatchEvent(new Event(name));
    const pane = document.createElement('div');
    pane.dataset.testid = 'google-map';
    pane.style.cssText = 'position: absolute; inset: 0';
    pane.addEventListener('click', () => fire('click'));
    element.replaceChildren(pane);

    function toWorld({ lat, lng }: Place) {
      const scale = 256 * 2 ** options.zoom;
      const north = Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI);
      return { x: (lng / 360) * scale, y: -north * scale };
    }

    function setOptions(changes: object) {
      Object.assign(options, changes);
      setTimeout(() => {
        fire('idle');
        if (behaviour !== 'blank') fire('tilesloaded');
        if (behaviour === 'refused') Reflect.get(window, 'gm_authFailure')();
      });
    }
    setOptions({});

    return {
      pane,
      setOptions,
      panTo: (center: Place) => setOptions({ center }),
      getZoom: () => options.zoom,
      getCenter: () => ({ toJSON: () => options.center }),
      addListener: (name: string, listener: () => void) => events.addEventListener(name, listener),
      fromLatLngToDivPixel(place: Place) {
        const [at, middle] = [toWorld(place), toWorld(options.center)];
        return { x: at.x - middle.x + pane.clientWidth / 2, y: at.y - middle.y + pane.clientHeight / 2 };
      },
    };
  }

  function createOverlay() {
    let map: ReturnType<typeof createMap> | null = null;
    const overlay = {
      onAdd() {},
      onRemove() {},
      draw() {},
      getPanes: () => ({ markerLayer: map?.pane, overlayMouseTarget: map?.pane }),
      getProjection: () => map,
      setMap(next: typeof map) {
        map = next;
        if (!map) return overlay.onRemove();
        overlay.onAdd();
        overlay.draw();
        map.addListener('idle', () => map && overlay.draw());
      },
    };
    return overlay;
  }
  createOverlay.preventMapHitsFrom = (element: HTMLElement) => {
    for (const name of ['click', 'dblclick'])
      element.addEventListener(name, (event) => event.stopPropagation());
  };

  function createCircle() {
    return { setMap() {} };
  }

  Object.assign(window, {
    google: { maps: { Map: createMap, OverlayView: createOverlay, Circle: createCircle } },
  });
  Reflect.get(window, callback)();
}
