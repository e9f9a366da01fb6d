import type { LiveEvent } from '@treejobs/domain/messages/frames';
import { Sender } from 'ws';

declare module 'ws' {
  /** Exported by ws, but missing from its types. */
  const Sender: { frame(data: Buffer, options: { fin: boolean; opcode: number }): Buffer[] };
}

const WHOLE_TEXT = { fin: true, opcode: 1 };

let latest: { event: LiveEvent; frame: Buffer } | undefined;

/**
 * An event goes to all its sockets in a row, so it is framed once for them all. The frame can go straight onto
 * a socket, because ws holds none of its own back unless it is compressing.
 */
export function toFrame(event: LiveEvent): Buffer {
  if (latest?.event !== event) {
    latest = { event, frame: Buffer.concat(Sender.frame(Buffer.from(JSON.stringify(event)), WHOLE_TEXT)) };
  }
  return latest.frame;
}
