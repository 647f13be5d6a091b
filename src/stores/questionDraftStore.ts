import { randomUUID } from 'expo-crypto';
import type { PracticeArea } from '../services/api';
import { createAccountStore } from './accountData';

export interface AnswerValues {
  body: string;
  quotedParagraphId: string | null;
}

export interface QuestionValues extends AnswerValues {
  title: string;
  tags: PracticeArea[];
}

/** `clientId` lasts as long as the draft, so sending it again after a lost response creates nothing new. */
type Draft = QuestionValues & { clientId: string };

/** The key of the new question's draft. An answer's draft has its question's id as the key. */
export const QUESTION_DRAFT_KEY = 'question';

const EMPTY_DRAFT: Draft = { clientId: '', title: '', body: '', tags: [], quotedParagraphId: null };

const useDraftStore = createAccountStore<Record<string, Draft | undefined>>('questionDrafts', {});

export const useDraft = (key: string): Draft => useDraftStore((drafts) => drafts[key] ?? EMPTY_DRAFT);

export function updateDraft(key: string, changes: Partial<QuestionValues>): void {
  useDraftStore.setState((drafts) => ({
    [key]: { ...(drafts[key] ?? { ...EMPTY_DRAFT, clientId: randomUUID() }), ...changes },
  }));
}

export function deleteDraft(key: string): void {
  useDraftStore.setState({ [key]: undefined });
}
