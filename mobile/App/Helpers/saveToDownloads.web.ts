/** Hands a blob's URL to the browser's downloads, and frees it. */
export function saveToDownloads(blobUrl: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: blobUrl, download: fileName }).click();
  URL.revokeObjectURL(blobUrl);
}
