import { z } from 'zod';
import { MEDIA_FORMATS } from '../domain/job/factories';
import type { Media } from '../domain/job/types';
import { StorageFullError } from '../platform/files';
import type { FileTransfer } from '../platform/fileTransfer';
import {
  type ApiClientOptions,
  ApiError,
  getTransferTimeoutMs,
  type Schemas,
  UNREACHABLE,
} from './client';

const DOWNLOAD_TIMEOUT_MS = 120_000;

const receiptSchema = z.object({
  key: z.string(),
  revision: z.number().nullable(),
});
const errorSchema = z.object({ code: z.string(), message: z.string() });

export function createNotUploadedError(mediaId: string): ApiError {
  return new ApiError('media_not_uploaded', `the server lacks file ${mediaId}`);
}

/** Like the API client, it rejects with `ApiError`. */
export interface MediaClient {
  uploadFile(item: Media, byteCount: number): Promise<Schemas['UploadReceipt']>;
  downloadFile(key: string, path: string): Promise<void>;
}

export function createMediaClient(
  fileTransfer: FileTransfer,
  installationId: string,
  { baseUrl, getAccessToken, onUnauthorized }: ApiClientOptions,
): MediaClient {
  async function sendRequest<Response extends { status: number }>(
    transferFile: (headers: Record<string, string>) => Promise<Response>,
  ): Promise<Response> {
    const accessToken = getAccessToken();
    if (!accessToken) {
      throw new ApiError('unauthorized', 'there is no session');
    }
    let response: Response;
    try {
      response = await transferFile({ Authorization: `Bearer ${accessToken}` });
    } catch (error) {
      throw error instanceof StorageFullError
        ? error
        : new ApiError(UNREACHABLE, String(error));
    }
    if (response.status === 401 && accessToken === getAccessToken()) {
      onUnauthorized();
    }
    return response;
  }

  return {
    async uploadFile(item, byteCount) {
      const { status, data } = await sendRequest(async headers => {
        const response = await fileTransfer.uploadFile({
          url: `${baseUrl}/media/${item.id}?installationId=${installationId}`,
          headers,
          path: item.localUri,
          mimeType: MEDIA_FORMATS[item.kind].mimeType,
          timeoutMs: getTransferTimeoutMs(byteCount),
        });
        // Parsing fails on the response of a captive portal or a proxy.
        const schema = response.status === 200 ? receiptSchema : errorSchema;
        return { ...response, data: schema.parse(JSON.parse(response.body)) };
      });
      if ('code' in data) {
        throw new ApiError(data.code, data.message, status);
      }
      return data;
    },

    async downloadFile(key, path) {
      const url = `${baseUrl}/media/${key}`;
      const { status } = await sendRequest(headers =>
        fileTransfer.downloadFile({
          url,
          headers,
          path,
          timeoutMs: DOWNLOAD_TIMEOUT_MS,
        }),
      );
      if (status === 404) {
        throw createNotUploadedError(key);
      }
      if (status !== 200) {
        throw new ApiError(UNREACHABLE, `download status is ${status}`, status);
      }
    },
  };
}
