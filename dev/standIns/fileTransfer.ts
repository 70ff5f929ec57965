import axios, { type AxiosRequestConfig } from 'axios';
import type {
  FileTransfer,
  TransferRequest,
} from '../../src/platform/fileTransfer';
import type { BlobFileStore } from './files';
import { writeTemporaryFile } from './temporaryFiles';

function buildRequestConfig({
  headers,
  timeoutMs,
}: TransferRequest): AxiosRequestConfig {
  return { headers, timeout: timeoutMs, validateStatus: null };
}

export function createFileTransfer(files: BlobFileStore): FileTransfer {
  return {
    async uploadFile(request) {
      const body = new FormData();
      body.append(
        'file',
        new Blob([files.getBlob(request.path)], { type: request.mimeType }),
      );
      const { status, data } = await axios.put<string>(request.url, body, {
        ...buildRequestConfig(request),
        responseType: 'text',
      });
      return { status, body: data };
    },

    async downloadFile(request) {
      const { status, data } = await axios.get<Blob>(request.url, {
        ...buildRequestConfig(request),
        responseType: 'blob',
      });
      if (status === 200) {
        await files.moveFile(
          await writeTemporaryFile(files, data),
          request.path,
        );
      }
      return { status };
    },
  };
}
