import { randomUUID } from 'expo-crypto';
import { useState, type FC } from 'react';
import { Keyboard } from 'react-native';
import { InputBar } from '../../../components/InputBar';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { MAX_COMMENT_LENGTH } from '../../../constants/posts';
import { useCreateCommentMutation } from '../../../queries/comments';
import type { CreateCommentBody } from '../../../services/api';

/** Each version of the text has its own `clientId`, so a retry is stored once and an edited retry is not dropped. */
const createDraft = (text: string): CreateCommentBody => ({ text, clientId: randomUUID() });

export const CommentInput: FC<{ postId: string; onSent(): void }> = ({ postId, onSent }) => {
  const [draft, setDraft] = useState(() => createDraft(''));
  const { mutate: createComment, isPending } = useCreateCommentMutation(postId);
  useDiscardConfirmation(draft.text.trim() !== '');

  function sendComment(): void {
    createComment(draft, {
      onSuccess() {
        setDraft((currentDraft) => (currentDraft === draft ? createDraft('') : currentDraft));
        Keyboard.dismiss();
        onSent();
      },
    });
  }

  return (
    <InputBar
      placeholder="Add a comment"
      sendLabel="Send comment"
      value={draft.text}
      characterLimit={MAX_COMMENT_LENGTH}
      isSending={isPending}
      onChangeText={(text) => setDraft(createDraft(text))}
      onSend={sendComment}
    />
  );
};
