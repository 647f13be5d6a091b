import type { FC, ReactElement } from 'react';
import { openActionSheet } from '../../components/ActionSheet';
import { FileCard } from '../../components/files/FileCard';
import { openFilePicker } from '../../components/files/FilePickerSheet';
import { IconButton } from '../../components/IconButton';
import { InputBar } from '../../components/InputBar';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { openQuotePicker } from '../../components/QuotePicker';
import { useDiscardAttachmentMutation } from '../../queries/messages';
import { useEmitTyping } from '../../queries/threadActivity';
import type { MemberSummary } from '../../services/api';
import { enqueueMessage } from '../../stores/outboxStore';
import { EMPTY_DRAFT, saveMessageDraft, useMessageDraft } from '../../stores/threadStore';
import { joinDetails } from '../../utils/format';
import { formatParagraphMark } from '../../utils/paragraphLabel';

const MAX_MESSAGE_LENGTH = 4000;

export const MessageComposer: FC<{ recipient: MemberSummary }> = ({ recipient }) => {
  const draft = useMessageDraft(recipient.id);
  const emitTyping = useEmitTyping(recipient.id);
  const { mutate: discardAttachment } = useDiscardAttachmentMutation();
  const { text } = draft;

  function changeText(newText: string): void {
    saveMessageDraft(recipient.id, { ...draft, text: newText });
    emitTyping();
  }

  function sendDraft(): void {
    enqueueMessage(recipient, draft);
    saveMessageDraft(recipient.id, EMPTY_DRAFT);
  }

  function removeAttachment(): void {
    saveMessageDraft(recipient.id, { text });
    if (draft.attachment) {
      discardAttachment(draft.attachment.uploadId);
    }
  }

  function openAttachmentOptions(): void {
    openActionSheet('Attach', [
      {
        icon: 'document-attach-outline',
        label: 'File',
        description: 'From Storage or this phone',
        onPress: () =>
          openFilePicker({
            title: 'Attach a file',
            onPick: (attachment) => saveMessageDraft(recipient.id, { text, attachment }),
          }),
      },
      {
        icon: 'library-outline',
        label: 'Paragraph',
        description: 'From a judgment in the Library',
        onPress: () => openQuotePicker({ onPick: (quote) => saveMessageDraft(recipient.id, { text, quote }) }),
      },
    ]);
  }

  function renderAttachment(): ReactElement | undefined {
    const removeButton = (
      <IconButton icon="close-circle" label="Remove attachment" color="textSecondary" onPress={removeAttachment} />
    );
    if (draft.quote) {
      return (
        <Row>
          <Column isFlexible>
            <Notice icon="library" message={joinDetails(formatParagraphMark(draft.quote), draft.quote.judgmentTitle)} />
          </Column>
          {removeButton}
        </Row>
      );
    }
    return draft.attachment && <FileCard file={draft.attachment} trailing={removeButton} />;
  }

  return (
    <InputBar
      placeholder="Message"
      sendLabel="Send"
      value={text}
      characterLimit={MAX_MESSAGE_LENGTH}
      onChangeText={changeText}
      onSend={sendDraft}
      leading={<IconButton icon="attach" label="Attach" color="primary" onPress={openAttachmentOptions} />}
      attachment={renderAttachment()}
    />
  );
};
