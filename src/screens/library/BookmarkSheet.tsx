import type { FC } from 'react';
import { openConfirmationSheet } from '../../components/ActionSheet';
import { SheetLayout } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useDeleteBookmarkMutation, useSaveBookmarkMutation, type BookmarkTarget } from '../../queries/bookmarks';
import { setBookmarkDraft, useBookmarkDraft } from '../../stores/bookmarkDraftStore';
import { closeSheet, openSheet } from '../../stores/sheetStore';
import { showToast } from '../../stores/toastStore';

const MAX_NOTE_LENGTH = 2000;

interface BookmarkSheetProps {
  target: BookmarkTarget;
  /** Absent when the paragraph has no bookmark. */
  savedNote: string | undefined;
}

const BookmarkSheet: FC<BookmarkSheetProps> = ({ target, savedNote }) => {
  const note = useBookmarkDraft(target.paragraphId) ?? savedNote ?? '';
  const saveMutation = useSaveBookmarkMutation();
  const { mutate: deleteBookmark } = useDeleteBookmarkMutation();

  function finishSaving(): void {
    setBookmarkDraft(target.paragraphId, undefined);
    closeSheet();
    showToast({ kind: 'success', message: 'Bookmark saved' });
  }

  function confirmRemoval(): void {
    openConfirmationSheet({
      title: 'Remove this bookmark?',
      message: `The bookmark ${note ? 'and your note ' : ''}will be deleted from all your devices.`,
      confirmLabel: 'Remove',
      onConfirm() {
        setBookmarkDraft(target.paragraphId, undefined);
        deleteBookmark(target);
      },
    });
  }

  return (
    <SheetLayout
      title={savedNote === undefined ? 'Add bookmark' : 'Edit bookmark'}
      footer={
        <>
          <Button
            label="Save bookmark"
            isDisabled={note.length > MAX_NOTE_LENGTH}
            isLoading={saveMutation.isPending}
            onPress={() => saveMutation.mutate({ ...target, note }, { onSuccess: finishSaving })}
          />
          {savedNote !== undefined && <Button label="Remove bookmark" variant="text" onPress={confirmRemoval} />}
        </>
      }
    >
      <TextField
        label="Note"
        hint="Optional. Only you can see it."
        placeholder="Why this paragraph matters"
        multiline
        characterLimit={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={(text) => setBookmarkDraft(target.paragraphId, text)}
      />
    </SheetLayout>
  );
};

export function openBookmarkSheet(props: BookmarkSheetProps): void {
  openSheet(<BookmarkSheet {...props} />);
}
