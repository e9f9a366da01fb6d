import { expect } from 'vitest';

export const eventually = <Value>(read: () => Value) => expect.poll(read, { interval: 10, timeout: 20_000 });
