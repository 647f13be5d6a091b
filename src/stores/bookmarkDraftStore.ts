import { createAccountStore } from './accountData';

/** Unsaved notes by paragraph id, so that dismissing the sheet loses no typed text. */
const useBookmarkDraftStore = createAccountStore<Record<string, string | undefined>>('bookmarkDrafts', {});

export const useBookmarkDraft = (paragraphId: string): string | undefined =>
  useBookmarkDraftStore((drafts) => drafts[paragraphId]);

/** An undefined `note` deletes the draft. */
export function setBookmarkDraft(paragraphId: string, note: string | undefined): void {
  useBookmarkDraftStore.setState({ [paragraphId]: note });
}
