import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { JudgmentScreen } from '../../src/screens/library/JudgmentScreen';
import { api } from '../../src/services/api';
import { useAppearanceStore } from '../../src/stores/appearanceStore';
import { useBookmarkDraft } from '../../src/stores/bookmarkDraftStore';
import { getDownload, readDownload } from '../../src/stores/downloadsStore';
import { useLibraryStore } from '../../src/stores/libraryStore';
import { useOutboxMessages } from '../../src/stores/outboxStore';
import { getPostDraft } from '../../src/stores/postDraftStore';
import { QUESTION_DRAFT_KEY, useDraft } from '../../src/stores/questionDraftStore';
import { getSession, restoreSession } from '../../src/stores/sessionStore';
import { useMessageDraft } from '../../src/stores/threadStore';
import deviceData from '../fixtures/deviceData-0.1.0.json';
import { renderScreen } from '../support/render';

// Phones hold this data. When a format changes, add a migration and another fixture; do not edit this fixture.
beforeEach(async () => {
  await SecureStore.setItemAsync('session', JSON.stringify(deviceData.secureStore.session));
  for (const [key, value] of Object.entries(deviceData.asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  for (const [path, content] of Object.entries(deviceData.documents)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(JSON.stringify(content));
  }
  await useAppearanceStore.persist.rehydrate();
  await restoreSession();
});

const getStoredState = (storeName: string) => deviceData.asyncStorage[`account:member-1:${storeName}`].state;

it('restores the session', () => {
  expect(getSession()).toEqual(deviceData.secureStore.session);
});

it('restores the appearance', () => {
  expect(useAppearanceStore.getState().preference).toBe('dark');
});

it('restores the outbox', () => {
  expect(renderHook(() => useOutboxMessages('member-2')).result.current).toEqual(getStoredState('outbox').messages);
});

it('restores a message draft', () => {
  const { result } = renderHook(() => useMessageDraft('member-2'));

  expect(result.current).toEqual(getStoredState('messageDrafts').drafts['member-2']);
});

it.each(['post', 'reel', 'story'] as const)('restores the %s draft', (kind) => {
  expect(getPostDraft(kind)).toEqual(getStoredState('post-drafts')[kind]);
});

it('restores the question draft', () => {
  const { result } = renderHook(() => useDraft(QUESTION_DRAFT_KEY));

  expect(result.current).toEqual(getStoredState('questionDrafts').question);
});

it('restores a bookmark draft', () => {
  expect(renderHook(() => useBookmarkDraft('paragraph-1')).result.current).toBe('Compare with the dissent');
});

it('restores the reader settings and history', () => {
  expect(useLibraryStore.getState()).toEqual(getStoredState('library'));
});

it('restores the index of downloads', () => {
  expect(getDownload('judgment-1')).toEqual(getStoredState('downloads').downloads[0]);
});

it('reads a downloaded judgment', async () => {
  expect(await readDownload('member-1', 'judgment-1')).toEqual(
    deviceData.documents['judgments/member-1/judgment-1.json'],
  );
});

it('shows a downloaded judgment in the reader', async () => {
  jest.spyOn(api, 'getJudgment').mockReturnValue(new Promise(() => {}));
  jest.spyOn(api, 'listDiscussion').mockReturnValue(new Promise(() => {}));

  await renderScreen(JudgmentScreen, { params: { judgmentId: 'judgment-1' } });

  expect(await screen.findByText('The notice was not served. The appeal is allowed.')).toBeOnTheScreen();
});
