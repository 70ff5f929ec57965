import { Buffer } from 'buffer';
import { decodeBase64, encodeBase64 } from '../base64';

// The lengths cover each padding and both sides of the encoder's block size.
describe.each([0, 1, 2, 3, 256, 6143, 6144, 6145, 20_000])(
  '%i bytes',
  length => {
    const bytes = Uint8Array.from({ length }, (_, index) => 255 - index * 7);
    const expectedText = Buffer.from(bytes).toString('base64');

    it('encodes to the same text as Buffer', () => {
      expect(encodeBase64(bytes)).toBe(expectedText);
    });

    it('decodes to the original bytes', () => {
      expect(decodeBase64(expectedText)).toEqual(bytes);
    });
  },
);
