import { create } from 'zustand';
import { createAccountStore } from './accountData';
import type { MessageDraft } from './outboxStore';

export const EMPTY_DRAFT: MessageDraft = { text: '' };

const useDraftStore = createAccountStore<{ drafts: Record<string, MessageDraft | undefined> }>('messageDrafts', {
  drafts: {},
});

/** The thread that is on screen while the app is in the foreground. Its messages raise no notification. */
export const useVisibleThreadStore = create<{ memberId: string | null }>(() => ({ memberId: null }));

export function useMessageDraft(memberId: string): MessageDraft {
  return useDraftStore(({ drafts }) => drafts[memberId] ?? EMPTY_DRAFT);
}

export function saveMessageDraft(memberId: string, draft: MessageDraft): void {
  const hasContent = Object.values(draft).some(Boolean);
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [memberId]: hasContent ? draft : undefined } }));
}
