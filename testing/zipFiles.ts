import fc from 'fast-check';
import JSZip from 'jszip';

const DIRECTORY_ENTRY_SIGNATURE = 'PK\x01\x02';
const DECLARED_SIZE_OFFSET = 24;

type ZipEntries = Record<string, string | Uint8Array>;

export function buildZip(entries: ZipEntries): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) {
    zip.file(name, content);
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

export async function readZip(
  bytes: Uint8Array,
): Promise<Record<string, Buffer>> {
  const entries: Record<string, Buffer> = {};
  for (const entry of Object.values((await JSZip.loadAsync(bytes)).files)) {
    entries[entry.name] = await entry.async('nodebuffer');
  }
  return entries;
}

/** Overwrites the uncompressed size that the directory gives its last entry. */
export function declareLastEntrySize(
  bytes: Uint8Array,
  sizeBytes: number,
): Uint8Array {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(
    sizeBytes,
    buffer.lastIndexOf(DIRECTORY_ENTRY_SIGNATURE) + DECLARED_SIZE_OFFSET,
  );
  return buffer;
}

/** Generates copies of `bytes` in which a few bytes are replaced or removed. */
export function generateMutations(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const syntaxBytes = [...Buffer.from('"\n,;\t<>{}09-:')];
  const mutation = fc.record({
    index: fc.noBias(fc.nat(bytes.length - 1)),
    value: fc.oneof(fc.nat(255), fc.constantFrom(...syntaxBytes)),
    removedCount: fc.constantFrom(1, 1, 1, 1, 1, 1, 0, 40),
  });
  return fc.array(mutation, { minLength: 1, maxLength: 3 }).map(mutations => {
    const values = [...bytes];
    for (const { index, value, removedCount } of mutations) {
      values.splice(index, removedCount, value);
    }
    return Uint8Array.from(values);
  });
}
