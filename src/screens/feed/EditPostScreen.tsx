import { useState, type FC } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryState';
import { FormScreen, Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { MAX_TEXT_LENGTHS } from '../../constants/posts';
import { usePostQuery, useUpdatePostMutation } from '../../queries/posts';
import type { Post, UpdatePostBody } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { PostAudienceFields, PostTextField } from './composer/PostFields';

const EditPostForm: FC<{ post: Post; onSaved(): void }> = ({ post, onSaved }) => {
  const { kind, text, visibility, tags } = post;
  const [changes, setChanges] = useState<Partial<UpdatePostBody>>();
  const { mutate: updatePost, isPending } = useUpdatePostMutation(post.id);
  const allowLeaving = useDiscardConfirmation(changes !== undefined);

  const values = { text, visibility, tags, ...changes };
  const hasAttachment = post.media.length > 0 || post.quote !== null;
  const isValid = (hasAttachment || values.text.trim() !== '') && values.text.length <= MAX_TEXT_LENGTHS[kind];
  const fieldProps = {
    kind,
    values,
    onChange: (newChanges: Partial<UpdatePostBody>) => setChanges({ ...changes, ...newChanges }),
  };

  function saveChanges(): void {
    updatePost(values, {
      onSuccess() {
        allowLeaving();
        onSaved();
      },
    });
  }

  return (
    <FormScreen
      header={<ScreenHeader title={`Edit ${kind}`} />}
      footer={
        <Button label="Save changes" isDisabled={!changes || !isValid} isLoading={isPending} onPress={saveChanges} />
      }
    >
      <PostTextField {...fieldProps} />
      <PostAudienceFields {...fieldProps} isFirmUpdate={post.firm !== null} />
      <Notice
        tone="neutral"
        message={`If you change the text, the ${kind} is marked “Edited”.${hasAttachment ? ' Its attachments stay as they are.' : ''}`}
      />
    </FormScreen>
  );
};

export const EditPostScreen: FC<ScreenProps<'EditPost'>> = ({ navigation, route }) => {
  const postQuery = usePostQuery(route.params.postId);
  if (postQuery.data) {
    return <EditPostForm post={postQuery.data} onSaved={() => navigation.goBack()} />;
  }
  return (
    <Screen>
      <ScreenHeader title="Edit post" />
      <ScrollContent>
        <QueryFallback query={postQuery} />
      </ScrollContent>
    </Screen>
  );
};
