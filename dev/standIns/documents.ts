import type {
  Documents,
  ExternalDocument,
  ShareSheet,
} from '../../src/platform/documents';
import { watchCommand } from '../controls/commandChannel';
import { SAMPLE_FILES } from '../controls/sampleFiles';
import { recordActivity, switchStore } from '../controls/stores';
import type { BlobFileStore } from './files';
import { pickFiles } from './pickFiles';
import { writeTemporaryFile } from './temporaryFiles';

async function fetchFile({
  name,
  url,
}: {
  name: string;
  url: string;
}): Promise<File> {
  const response = await fetch(url);
  return new File([await response.blob()], name);
}

export function createDocuments(files: BlobFileStore): Documents {
  function describeFile(file: File): ExternalDocument {
    return {
      name: file.name,
      sizeBytes: file.size,
      copyToTemporaryFile: () => writeTemporaryFile(files, file),
    };
  }

  return {
    async pickDocument() {
      const { pickedSampleName } = switchStore.getState();
      const sample = SAMPLE_FILES.find(({ name }) => name === pickedSampleName);
      const [file] = sample ? [await fetchFile(sample)] : await pickFiles();
      return file ? describeFile(file) : null;
    },

    watchOpenedDocuments: listener =>
      watchCommand('openDocument', async command =>
        listener(describeFile(await fetchFile(command))),
      ),
  };
}

/** Sharing a file downloads it. */
export function createShareSheet(files: BlobFileStore): ShareSheet {
  return {
    async shareFile(path) {
      const link = document.createElement('a');
      link.href = files.getUri(path);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      recordActivity('sharedFile', link.download);
      return 'shared';
    },
  };
}
