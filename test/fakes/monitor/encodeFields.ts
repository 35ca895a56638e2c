export type Field = readonly [value: number, byteCount: number];

/** Concatenates the fields as rounded little-endian unsigned integers. */
export function encodeFields(...fields: Field[]): Uint8Array {
  const bytes: number[] = [];
  for (const [value, byteCount] of fields) {
    const integer = Math.round(value);
    for (let index = 0; index < byteCount; index++) {
      bytes.push(Math.floor(integer / 256 ** index) % 256);
    }
  }
  return Uint8Array.from(bytes);
}
