import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { api, type PostKind } from '../services/api';
import { discardPostDraft, getPostDraft, savePostDraft, type DraftFile } from '../stores/postDraftStore';
import { removePublication, savePublication, type Publication } from '../stores/publicationStore';
import { showToast } from '../stores/toastStore';
import { getErrorCode, RequestError } from '../utils/errors';
import { invalidateDiscussions } from './judgments';
import { invalidatePlan } from './plan';
import { postsQueryKey } from './posts';
import { queryClient } from './queryClient';
import type { Mutation } from './types';
import { uploadFile, type UploadPurpose } from './uploads';

const SUCCESS_MESSAGES = { post: 'Post published', reel: 'Reel published', story: 'Story shared for 24 hours' };

const sumBytes = (files: DraftFile[]): number => files.reduce((sum, file) => sum + file.sizeBytes, 0);

function getUploadPurpose({ mimeType }: DraftFile): UploadPurpose {
  if (mimeType.startsWith('video/')) {
    return 'post_video';
  }
  return mimeType.startsWith('image/') ? 'post_image' : 'document';
}

function assertNotCancelled({ abortController }: Publication): void {
  if (abortController.signal.aborted) {
    throw new RequestError(0, 'transfer_cancelled', 'The publication was cancelled');
  }
}

function updateDraftFiles(kind: PostKind, updateFile: (file: DraftFile, index: number) => DraftFile): void {
  const draft = getPostDraft(kind);
  savePostDraft(kind, { ...draft, files: draft.files.map(updateFile) });
}

async function uploadDraftFiles(publication: Publication, files: DraftFile[]): Promise<string[]> {
  const { signal } = publication.abortController;
  const uploadIds: string[] = [];
  for (const [fileIndex, file] of files.entries()) {
    const onProgress = (fraction: number): void => {
      const uploadedBytes = sumBytes(files.slice(0, fileIndex)) + fraction * file.sizeBytes;
      savePublication({ ...publication, uploadedFraction: uploadedBytes / Math.max(sumBytes(files), 1) });
    };
    const uploadId = file.uploadId ?? (await uploadFile(file, getUploadPurpose(file), { signal, onProgress })).uploadId;
    assertNotCancelled(publication);
    updateDraftFiles(publication.kind, (draftFile, index) =>
      index === fileIndex ? { ...draftFile, uploadId } : draftFile,
    );
    uploadIds.push(uploadId);
  }
  return uploadIds;
}

async function publishDraft(kind: PostKind): Promise<void> {
  const { files, clientId = randomUUID(), ...fields } = getPostDraft(kind);
  savePostDraft(kind, { ...fields, files, clientId });
  const publication = { kind, uploadedFraction: 0, abortController: new AbortController() };
  savePublication(publication);
  try {
    const uploadIds = await uploadDraftFiles(publication, files);
    savePublication({ ...publication, uploadedFraction: 1 });
    const visibility = fields.firmId ? 'public' : fields.visibility;
    await api.createPost({ ...fields, kind, visibility, clientId, uploadIds });
    assertNotCancelled(publication);
  } finally {
    removePublication(kind);
  }
}

/** Uploads the draft's files and publishes it. A failure keeps the draft. */
export function usePublishDraftMutation(): Mutation<PostKind> {
  return useMutation({
    mutationFn: publishDraft,
    onSuccess(_result, kind) {
      discardPostDraft(kind);
      showToast({ message: SUCCESS_MESSAGES[kind] });
      void queryClient.invalidateQueries({ queryKey: postsQueryKey });
      invalidateDiscussions();
      void invalidatePlan();
    },
    onError(error, kind) {
      // The server deletes unreferenced uploads after a day, so the next attempt must send the files again.
      if (getErrorCode(error) === 'not_found') {
        updateDraftFiles(kind, (file) => ({ ...file, uploadId: undefined }));
      }
    },
    meta: { handledErrorCodes: ['transfer_cancelled'] },
  });
}
