import { downloadFile } from 'react-native-fs';
import type { FileTransfer } from '../fileTransfer';
import { files, writeTemporaryFile } from './files';
import { getFileName } from './paths';

export const fileTransfer: FileTransfer = {
  // React Native reads a `uri` part natively. The uploader of react-native-fs
  // has no timeout and hides 4xx statuses on Android.
  uploadFile: ({ url, headers, path, mimeType, timeoutMs }) =>
    new Promise((resolve, reject) => {
      const body = new FormData();
      body.append('file', {
        uri: files.getUri(path),
        name: getFileName(path),
        type: mimeType,
      });
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      request.timeout = timeoutMs;
      for (const [name, value] of Object.entries(headers)) {
        request.setRequestHeader(name, value);
      }
      request.onload = () =>
        resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error('upload failed: network error'));
      request.ontimeout = () =>
        reject(new Error(`upload timed out after ${timeoutMs} ms`));
      request.send(body);
    }),

  async downloadFile({ url, headers, path, timeoutMs }) {
    let status = 0;
    const downloadPath = await writeTemporaryFile('', async absolutePath => {
      const result = await downloadFile({
        fromUrl: url,
        toFile: absolutePath,
        headers,
        cacheable: false,
        connectionTimeout: timeoutMs,
        readTimeout: timeoutMs,
      }).promise;
      status = result.statusCode;
    });
    try {
      if (status === 200) {
        await files.moveFile(downloadPath, path);
      }
      return { status };
    } finally {
      await files.deletePath(downloadPath);
    }
  },
};
