import type { Judgment, JudgmentListing, Paragraph } from '../services/api';
import { getAppServices } from '../services/appServices';
import { createAccountStore, registerAccountData } from './accountData';
import { getSession } from './sessionStore';

/** An entry of the index. The text is in a file. */
export interface Download extends Pick<
  JudgmentListing,
  'id' | 'title' | 'court' | 'decidedOn' | 'citation' | 'isFree'
> {
  textHash: string;
  bookmarkCount: number;
  sizeBytes: number;
  savedAt: string;
}

export interface DownloadContent {
  judgment: Judgment;
  paragraphs: Paragraph[];
}

export const useDownloadsStore = createAccountStore<{ downloads: Download[] }>('downloads', { downloads: [] });

registerAccountData({ eraseData: (userId) => getAppServices().downloadFiles.deleteAllFiles(userId) });

export const getDownloadCount = (): number => useDownloadsStore.getState().downloads.length;

export const getDownload = (judgmentId: string): Download | undefined =>
  useDownloadsStore.getState().downloads.find(({ id }) => id === judgmentId);

export const useDownload = (judgmentId: string): Download | undefined =>
  useDownloadsStore((state) => state.downloads.find(({ id }) => id === judgmentId));

/** `isPro` is the plan that the server last reported. */
export const isDownloadLocked = (download: Download, isPro: boolean): boolean => !download.isFree && !isPro;

const isSignedIn = (userId: string): boolean => getSession()?.userId === userId;

/** Ignores an operation that finishes after `userId` has signed out, so it cannot reach the next account. */
function updateIndex(userId: string, updateDownloads: (downloads: Download[]) => Download[]): void {
  if (isSignedIn(userId)) {
    useDownloadsStore.setState(({ downloads }) => ({ downloads: updateDownloads(downloads) }));
  }
}

export async function readDownload(userId: string, judgmentId: string): Promise<DownloadContent | null> {
  const json = await getAppServices().downloadFiles.readFile(userId, judgmentId);
  return json === null ? null : (JSON.parse(json) as DownloadContent);
}

export async function writeDownload(userId: string, content: DownloadContent): Promise<void> {
  if (!isSignedIn(userId)) {
    return;
  }
  const { id, title, court, decidedOn, citation, isFree, textHash, bookmarks } = content.judgment;
  const sizeBytes = await getAppServices().downloadFiles.writeFile(userId, id, JSON.stringify(content));
  const fields = {
    id,
    title,
    court,
    decidedOn,
    citation,
    isFree,
    textHash,
    sizeBytes,
    bookmarkCount: bookmarks.length,
  };
  if (getDownload(id)) {
    updateDownload(userId, id, fields);
  } else {
    updateIndex(userId, (downloads) => [{ ...fields, savedAt: new Date().toISOString() }, ...downloads]);
  }
}

export function updateDownload(userId: string, judgmentId: string, changes: Partial<Download>): void {
  updateIndex(userId, (downloads) =>
    downloads.map((download) => (download.id === judgmentId ? { ...download, ...changes } : download)),
  );
}

export async function deleteDownload(userId: string, judgmentId: string): Promise<void> {
  await getAppServices().downloadFiles.deleteFile(userId, judgmentId);
  updateIndex(userId, (downloads) => downloads.filter(({ id }) => id !== judgmentId));
}
