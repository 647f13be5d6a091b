import { Directory, File, Paths } from 'expo-file-system';

/** One file for each downloaded judgment, since a judgment can exceed AsyncStorage's row limit on Android. */
export interface DownloadFileServices {
  downloadFiles: {
    /** Null when the file does not exist. */
    readFile(userId: string, judgmentId: string): Promise<string | null>;
    /** Returns the size in bytes. A failed write leaves the previous file intact. */
    writeFile(userId: string, judgmentId: string, content: string): Promise<number>;
    deleteFile(userId: string, judgmentId: string): Promise<void>;
    deleteAllFiles(userId: string): Promise<void>;
  };
}

const getDirectory = (userId: string): Directory => new Directory(Paths.document, 'judgments', userId);
const getFile = (userId: string, judgmentId: string): File => new File(getDirectory(userId), `${judgmentId}.json`);

async function deleteEntry(entry: File | Directory): Promise<void> {
  if (entry.exists) {
    entry.delete();
  }
}

export function createDownloadFileServices(): DownloadFileServices {
  return {
    downloadFiles: {
      async readFile(userId, judgmentId) {
        const file = getFile(userId, judgmentId);
        return file.exists ? file.text() : null;
      },
      async writeFile(userId, judgmentId, content) {
        const directory = getDirectory(userId);
        directory.create({ intermediates: true, idempotent: true });
        const temporaryFile = new File(directory, 'download.tmp');
        temporaryFile.create({ overwrite: true });
        temporaryFile.write(content);
        temporaryFile.moveSync(getFile(userId, judgmentId), { overwrite: true });
        return getFile(userId, judgmentId).size;
      },
      deleteFile: (userId, judgmentId) => deleteEntry(getFile(userId, judgmentId)),
      deleteAllFiles: (userId) => deleteEntry(getDirectory(userId)),
    },
  };
}
