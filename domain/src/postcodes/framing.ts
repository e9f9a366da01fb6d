/** Raised whenever the layout of an area file or a data set changes. */
export const FORMAT_VERSION = 1;

const PREFIX_BYTES = 5;

/** A version byte, the header's length (u32, little-endian), the header as JSON, then the body. */
export function frame(header: object, body: ArrayLike<number>): Uint8Array {
  const json = new TextEncoder().encode(JSON.stringify(header));
  const bytes = new Uint8Array(PREFIX_BYTES + json.length + body.length);
  bytes[0] = FORMAT_VERSION;
  new DataView(bytes.buffer).setUint32(1, json.length, true);
  bytes.set(json, PREFIX_BYTES);
  bytes.set(body, PREFIX_BYTES + json.length);
  return bytes;
}

export function unframe<Header>(bytes: Uint8Array): { header: Header; body: Uint8Array } {
  if (bytes[0] !== FORMAT_VERSION) throw new Error('This is not postcode data that this version can read.');
  const bodyStart = PREFIX_BYTES + new DataView(bytes.buffer, bytes.byteOffset).getUint32(1, true);
  const header = JSON.parse(new TextDecoder().decode(bytes.subarray(PREFIX_BYTES, bodyStart))) as Header;
  return { header, body: bytes.subarray(bodyStart) };
}
