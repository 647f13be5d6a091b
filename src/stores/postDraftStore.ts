import type { PostKind, UpdatePostBody } from '../services/api';
import type { LocalFile } from '../types/files';
import { createAccountStore } from './accountData';

export interface DraftFile extends LocalFile {
  /** Set once the file is uploaded, so that a retry does not send it again. */
  uploadId?: string;
}

export interface PostDraft extends UpdatePostBody {
  firmId?: string;
  quotedParagraphId?: string;
  /** Images, one PDF, or a video followed by its poster. */
  files: DraftFile[];
  /** Set by the first attempt to publish this content, so that a retry cannot publish it twice. */
  clientId?: string;
}

const EMPTY_DRAFT: PostDraft = { text: '', visibility: 'public', tags: [], files: [] };

const usePostDraftStore = createAccountStore<Record<PostKind, PostDraft>>('post-drafts', {
  post: EMPTY_DRAFT,
  reel: EMPTY_DRAFT,
  story: EMPTY_DRAFT,
});

export const getPostDraft = (kind: PostKind): PostDraft => usePostDraftStore.getState()[kind];

export const usePostDraft = (kind: PostKind): PostDraft => usePostDraftStore((drafts) => drafts[kind]);

export const isDraftEmpty = ({ text, files, quotedParagraphId }: PostDraft): boolean =>
  text.trim() === '' && files.length === 0 && !quotedParagraphId;

export function savePostDraft(kind: PostKind, draft: PostDraft): void {
  usePostDraftStore.setState({ [kind]: draft });
}

export function editPostDraft(kind: PostKind, changes: Partial<PostDraft>): void {
  savePostDraft(kind, { ...getPostDraft(kind), ...changes, clientId: undefined });
}

export function discardPostDraft(kind: PostKind): void {
  savePostDraft(kind, EMPTY_DRAFT);
}

/** Resumes the saved draft, or starts a new one, with the firm and paragraph that the composer was opened for. */
export function openPostDraft(
  kind: PostKind,
  { firmId, quotedParagraphId }: Pick<PostDraft, 'firmId' | 'quotedParagraphId'>,
): void {
  if (firmId || isDraftEmpty(getPostDraft(kind))) {
    editPostDraft(kind, { firmId });
  }
  if (quotedParagraphId) {
    editPostDraft(kind, { quotedParagraphId });
  }
}
