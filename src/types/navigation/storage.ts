import type { RemoteFile } from '../files';

export type StorageRoutes = {
  Storage: undefined;
  FileViewer: RemoteFile & { isInStorage?: boolean };
};
