import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { SampleName } from '../data/demoSchema';
import { getSamplePhotoSvg } from '../data/samplePhotos';
import { DEV_DIRECTORY } from '../stack/paths';

export async function loadSampleInNode(name: SampleName): Promise<Blob> {
  const bytes =
    name === 'voiceNote'
      ? await readFile(path.join(DEV_DIRECTORY, 'data/voice-note.m4a'))
      : await sharp(Buffer.from(getSamplePhotoSvg(name)))
          .jpeg()
          .toBuffer();
  return new Blob([new Uint8Array(bytes)]);
}
