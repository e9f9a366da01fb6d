import { type ApiClient, RefusedError, UnreachableError } from '@treejobs/domain/api/client';
import { atom, getDefaultStore } from 'jotai';
import { type PushPermission, push } from '@/platform/push';
import type { Store } from '@/platform/storage';

export type DeviceState =
  { status: Exclude<PushPermission, 'granted'> | 'checking' | 'on' } | { status: 'failed'; reason: string };

/** Whether this device gets the signed-in person's pushes. */
export const deviceAtom = atom<DeviceState>({ status: 'checking' });

const WAS_REGISTERED = 'push/registered';

async function register(api: ApiClient, store: Store): Promise<DeviceState> {
  const permission = await push.permission();
  if (permission === 'granted') {
    const body = await push.subscribe(async () => (await api('GET /push/key')).key);
    await api('PUT /push/device', { body });
    store.write(WAS_REGISTERED, true);
    return { status: 'on' };
  }
  // Permission has been taken back. Once the server knows, it sends emails instead.
  if (store.read(WAS_REGISTERED)) {
    await api('DELETE /push/device');
    store.remove(WAS_REGISTERED);
  }
  return { status: permission };
}

/** Tells the server where this device now stands. It never prompts. */
export async function syncDevice(api: ApiClient, store: Store): Promise<void> {
  const state = await register(api, store).catch((error: unknown): DeviceState => {
    const isOurs = error instanceof RefusedError || error instanceof UnreachableError;
    return {
      status: 'failed',
      reason: isOurs ? error.message : "This device couldn't reach its push service.",
    };
  });
  getDefaultStore().set(deviceAtom, state);
}
