export type StorageRoutes = {
  Storage: undefined;
  FileViewer: { uploadId: string; name: string; mimeType: string };
};
