import { useMutation, useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { api, type Judgment, type Paragraph } from '../services/api';
import {
  deleteDownload,
  getDownload,
  readDownload,
  updateDownload,
  useDownload,
  writeDownload,
  type DownloadContent,
} from '../stores/downloadsStore';
import { useUserId } from '../stores/sessionStore';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

function getDownloadQueryOptions(userId: string, judgmentId: string): FetchQueryOptions<DownloadContent | null> {
  return {
    queryKey: ['downloads', userId, judgmentId],
    queryFn: () => readDownload(userId, judgmentId),
    networkMode: 'always',
    staleTime: Infinity,
  };
}

async function fetchParagraphs({ id, textHash }: Judgment): Promise<Paragraph[]> {
  const paragraphs: Paragraph[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.listParagraphs(id, { textHash, cursor });
    paragraphs.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return paragraphs;
}

function getParagraphsQueryOptions(userId: string, judgment: Judgment): FetchQueryOptions<Paragraph[]> {
  const isDownloaded = getDownload(judgment.id)?.textHash === judgment.textHash;
  return {
    queryKey: ['paragraphs', userId, judgment.id, judgment.textHash],
    async queryFn() {
      const content = isDownloaded ? await queryClient.fetchQuery(getDownloadQueryOptions(userId, judgment.id)) : null;
      return content?.paragraphs ?? fetchParagraphs(judgment);
    },
    networkMode: isDownloaded ? 'always' : 'online',
    staleTime: Infinity,
  };
}

/** Every paragraph of `judgment` in order, from its download if that holds the same text. */
export function useParagraphsQuery(judgment: Judgment): UseQueryResult<Paragraph[]> {
  return useQuery(getParagraphsQueryOptions(useUserId(), judgment));
}

export function useDownloadContentQuery(judgmentId: string): UseQueryResult<DownloadContent | null> {
  return useQuery({ ...getDownloadQueryOptions(useUserId(), judgmentId), enabled: Boolean(useDownload(judgmentId)) });
}

async function saveDownload(userId: string, judgment: Judgment): Promise<void> {
  const content = { judgment, paragraphs: await queryClient.fetchQuery(getParagraphsQueryOptions(userId, judgment)) };
  await writeDownload(userId, content);
  queryClient.setQueryData(getDownloadQueryOptions(userId, judgment.id).queryKey, content);
}

/** Brings the download of `judgment`, if there is one, up to date. A locked download keeps its file. */
export async function refreshDownload(userId: string, judgment: Judgment): Promise<void> {
  const download = getDownload(judgment.id);
  if (!download) {
    return;
  }
  if (download.isFree !== judgment.isFree) {
    updateDownload(userId, judgment.id, { isFree: judgment.isFree });
  }
  if (judgment.isLocked) {
    return;
  }
  const content = await queryClient.fetchQuery(getDownloadQueryOptions(userId, judgment.id));
  if (JSON.stringify(content?.judgment) !== JSON.stringify(judgment)) {
    await saveDownload(userId, judgment);
  }
}

export function useSaveDownloadMutation(): Mutation<Judgment> {
  const userId = useUserId();
  return useMutation({ mutationFn: (judgment) => saveDownload(userId, judgment) });
}

export function useDeleteDownloadMutation(): Mutation<string> {
  const userId = useUserId();
  return useMutation({ mutationFn: (judgmentId) => deleteDownload(userId, judgmentId) });
}
