import { create } from 'zustand';
import type { PostKind } from '../services/api';
import { registerAccountData } from './accountData';

/** A draft that is being published. It continues after the member leaves the composer. */
export interface Publication {
  kind: PostKind;
  /** From 0 to 1. */
  uploadedFraction: number;
  abortController: AbortController;
}

export const usePublicationStore = create<Partial<Record<PostKind, Publication>>>(() => ({}));

export const usePublication = (kind: PostKind): Publication | undefined =>
  usePublicationStore((publications) => publications[kind]);

export function savePublication(publication: Publication): void {
  usePublicationStore.setState({ [publication.kind]: publication });
}

export function removePublication(kind: PostKind): void {
  usePublicationStore.setState({ [kind]: undefined });
}

registerAccountData({
  unloadData() {
    for (const publication of Object.values(usePublicationStore.getState())) {
      publication?.abortController.abort();
    }
  },
});
