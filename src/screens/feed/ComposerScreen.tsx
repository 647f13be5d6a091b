import { useEffect, type FC } from 'react';
import { openConfirmationSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { LimitNotice, openLimitNotice } from '../../components/plan/LimitNotice';
import { FormScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MAX_TEXT_LENGTHS } from '../../constants/posts';
import { usePlanQuery } from '../../queries/plan';
import { usePublishDraftMutation } from '../../queries/publishing';
import {
  discardPostDraft,
  editPostDraft,
  isDraftEmpty,
  openPostDraft,
  usePostDraft,
  type PostDraft,
} from '../../stores/postDraftStore';
import { usePublication } from '../../stores/publicationStore';
import type { ScreenProps } from '../../types/navigation/root';
import { CaptureField } from './composer/CaptureField';
import { PostAttachments } from './composer/PostAttachments';
import { PostAudienceFields, PostTextField } from './composer/PostFields';
import { PublicationProgress } from './composer/PublicationProgress';
import { PublisherField } from './composer/PublisherField';

const SUBMIT_LABELS = { post: 'Post', reel: 'Post reel', story: 'Share for 24 hours' };

export const ComposerScreen: FC<ScreenProps<'Composer'>> = ({ navigation, route }) => {
  const { kind = 'post', firmId, quotedParagraphId } = route.params ?? {};
  const draft = usePostDraft(kind);
  const publication = usePublication(kind);
  const { mutate: publishDraft } = usePublishDraftMutation();
  const allowance = usePlanQuery().data?.posts;
  useEffect(() => openPostDraft(kind, { firmId, quotedParagraphId }), [kind, firmId, quotedParagraphId]);

  const isAtLimit = allowance !== undefined && allowance.used >= allowance.limit;
  const hasContent = kind === 'post' ? !isDraftEmpty(draft) : draft.files.length > 0;

  function changeDraft(changes: Partial<PostDraft>): void {
    if (!publication) {
      editPostDraft(kind, changes);
    }
  }

  function submitDraft(): void {
    // The server enforces the limit. This check only avoids an upload that it would then refuse to publish.
    if (isAtLimit && draft.files.length > 0) {
      openLimitNotice('posts');
    } else {
      publishDraft(kind, { onSuccess: () => navigation.goBack() });
    }
  }

  function confirmDiscard(): void {
    openConfirmationSheet({
      title: 'Discard this draft?',
      message: 'Its text and attachments will be lost. To keep it for later, just go back.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm() {
        discardPostDraft(kind);
        navigation.goBack();
      },
    });
  }

  const fieldProps = { kind, values: draft, onChange: changeDraft };
  return (
    <FormScreen
      header={
        <ScreenHeader
          title={draft.firmId ? 'New firm update' : `New ${kind}`}
          actions={
            !isDraftEmpty(draft) && (
              <IconButton
                icon="trash-outline"
                label="Discard draft"
                isDisabled={publication !== undefined}
                onPress={confirmDiscard}
              />
            )
          }
        />
      }
      footer={
        <Column gap="md">
          {publication && draft.files.length > 0 && <PublicationProgress publication={publication} />}
          <Button
            label={SUBMIT_LABELS[kind]}
            isDisabled={!hasContent || draft.text.length > MAX_TEXT_LENGTHS[kind]}
            isLoading={publication !== undefined}
            onPress={submitDraft}
          />
        </Column>
      }
    >
      {isAtLimit && <LimitNotice kind="posts" />}
      {kind === 'post' ? (
        <>
          <PublisherField firmId={draft.firmId} onChange={(newFirmId) => changeDraft({ firmId: newFirmId })} />
          <PostTextField {...fieldProps} />
          <PostAttachments draft={draft} onChange={changeDraft} />
        </>
      ) : (
        <>
          <CaptureField kind={kind} file={draft.files[0]} onRemove={() => changeDraft({ files: [] })} />
          <PostTextField {...fieldProps} />
        </>
      )}
      <PostAudienceFields {...fieldProps} isFirmUpdate={draft.firmId !== undefined} />
      <Notice
        icon="shield-checkmark-outline"
        tone="neutral"
        message="Leave out anything that identifies a client or solicits work."
      />
    </FormScreen>
  );
};
