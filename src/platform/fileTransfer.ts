export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** A `FileStore` path. */
  path: string;
  timeoutMs: number;
}

/** Resolves for every HTTP status; rejects on a network error or a timeout. */
export interface FileTransfer {
  /** Sends a PUT whose multipart body has one part, named `file`. */
  uploadFile(
    request: TransferRequest & { mimeType: string },
  ): Promise<{ status: number; body: string }>;
  /** Creates `path` only after a complete response with status 200. */
  downloadFile(request: TransferRequest): Promise<{ status: number }>;
}
