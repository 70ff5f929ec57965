import type { SampleName } from '../data/demoSchema';
import { SAMPLE_PHOTO_NAMES } from '../data/samplePhotos';
import voiceNoteUrl from '../data/voice-note.m4a?url';
import { encodePhoto } from '../standIns/encodePhoto';
import { getSamplePhotoUrl } from '../standIns/samplePhotos';

export async function loadSampleInBrowser(name: SampleName): Promise<Blob> {
  return name === 'voiceNote'
    ? (await fetch(voiceNoteUrl)).blob()
    : encodePhoto(getSamplePhotoUrl(SAMPLE_PHOTO_NAMES.indexOf(name)));
}
