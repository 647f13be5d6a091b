export function getUploadContentUrl(serverUrl: string, uploadId: string): string {
  return `${serverUrl}/api/v1/uploads/${encodeURIComponent(uploadId)}/content`;
}
