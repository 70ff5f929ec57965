/** Starts a browser download. */
export function saveFile(fileName: string, parts: Uint8Array[]): void {
  const link = document.createElement('a');
  const blob = new Blob(parts as BlobPart[], {
    type: 'application/octet-stream',
  });
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
