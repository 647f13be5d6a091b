import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { api, type ListStorageEntriesParams, type StorageEntry } from '../services/api';
import { playLightHaptic } from '../services/haptics';
import { showToast } from '../stores/toastStore';
import type { RemoteFile } from '../types/files';
import { updateCachedLists, usePaginatedQuery, type PaginatedQuery } from './pagination';
import { invalidatePlan } from './plan';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

const storageQueryKey = ['storage'];

export type StorageFilter = Pick<ListStorageEntriesParams, 'view' | 'folderId' | 'query'>;

export async function invalidateStorage(): Promise<void> {
  await Promise.all([queryClient.invalidateQueries({ queryKey: storageQueryKey }), invalidatePlan()]);
}

export function useStorageEntriesQuery(filter: StorageFilter): PaginatedQuery<StorageEntry> {
  return usePaginatedQuery({
    queryKey: [...storageQueryKey, filter],
    fetchPage: (cursor) => api.listStorageEntries({ ...filter, cursor, limit: 50 }),
  });
}

export function useCreateFolderMutation(parentId: string | null): Mutation<string> {
  const [clientId] = useState(randomUUID);
  return useMutation({
    mutationFn: (name) => api.createFolder({ clientId, name, parentId }),
    onSuccess: invalidateStorage,
    meta: { handledErrorCodes: ['entry_name_taken'] },
  });
}

export function useRenameEntryMutation(entryId: string): Mutation<string> {
  return useMutation({
    mutationFn: (name) => api.renameStorageEntry(entryId, { name }),
    onSuccess: invalidateStorage,
    meta: { handledErrorCodes: ['entry_name_taken'] },
  });
}

export function useMoveEntryMutation(entryId: string): Mutation<string | null> {
  return useMutation({
    mutationFn: (parentId) => api.moveStorageEntry(entryId, { parentId }),
    onSuccess: invalidateStorage,
  });
}

export function useDeleteEntryMutation(): Mutation<StorageEntry> {
  return useMutation({
    mutationFn: (entry) => api.deleteStorageEntry(entry.id),
    onSuccess(_result, entry) {
      updateCachedLists<StorageEntry>(storageQueryKey, (entries) => entries.filter(({ id }) => id !== entry.id));
      showToast({ message: `Deleted “${entry.name}”` });
      return invalidateStorage();
    },
  });
}

function setCachedFavourite(entryId: string, isFavourite: boolean): void {
  updateCachedLists<StorageEntry>(storageQueryKey, (entries) =>
    entries.map((entry) => (entry.id === entryId ? { ...entry, isFavourite } : entry)),
  );
}

export function useToggleFavouriteMutation(): Mutation<StorageEntry> {
  return useMutation({
    mutationFn: (entry) => api.setStorageFavourite(entry.id, { isFavourite: !entry.isFavourite }),
    onMutate(entry) {
      playLightHaptic();
      setCachedFavourite(entry.id, !entry.isFavourite);
    },
    onError: (_error, entry) => setCachedFavourite(entry.id, entry.isFavourite),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: storageQueryKey }),
  });
}

/** Saves a file that the member can read, such as a chat attachment, to the root of their Storage. */
export function useSaveToStorageMutation(): Mutation<RemoteFile, StorageEntry> {
  return useMutation({
    // With the upload's id as `clientId`, saving a file again returns the first copy.
    mutationFn: ({ uploadId, name }) => api.addStorageFile({ clientId: uploadId, uploadId, name }),
    onSuccess() {
      showToast({ message: 'Saved to Storage' });
      return invalidateStorage();
    },
  });
}
