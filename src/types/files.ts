/** A file on the device, as a picker or the camera returns it. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  width?: number;
  height?: number;
  durationMs?: number;
}

/** A file on the server. */
export interface RemoteFile {
  uploadId: string;
  name: string;
  mimeType: string;
}
