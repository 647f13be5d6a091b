import { create } from 'zustand';
import type { PracticeArea } from '../services/api';
import { registerAccountData } from './accountData';

export type JudgmentSort = 'relevance' | 'newest' | 'oldest';

export interface JudgmentFilters {
  court?: string;
  yearFrom?: number;
  yearTo?: number;
  practiceArea?: PracticeArea;
  landmarkOnly?: boolean;
  freeOnly?: boolean;
}

interface JudgmentSearchState {
  searchText: string;
  filters: JudgmentFilters;
  sort: JudgmentSort;
}

const INITIAL_STATE: JudgmentSearchState = { searchText: '', filters: {}, sort: 'relevance' };

/** What the Library tab is searching for. The locked screen also sets it. */
export const useJudgmentSearchStore = create(() => INITIAL_STATE);

export function setSearchText(searchText: string): void {
  useJudgmentSearchStore.setState({ searchText });
}

export function setSort(sort: JudgmentSort): void {
  useJudgmentSearchStore.setState({ sort });
}

export function updateFilters(changes: JudgmentFilters): void {
  useJudgmentSearchStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

export function clearFilters(): void {
  useJudgmentSearchStore.setState({ filters: {} });
}

export function resetSearch(filters: JudgmentFilters = {}): void {
  useJudgmentSearchStore.setState({ ...INITIAL_STATE, filters });
}

registerAccountData({ unloadData: () => resetSearch() });
