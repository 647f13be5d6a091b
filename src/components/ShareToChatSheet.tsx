import { useState, type FC } from 'react';
import type { Attachment, MemberSummary, Quote } from '../services/api';
import { playLightHaptic } from '../services/haptics';
import { enqueueMessage, retryOutboxMessage, useOutboxMessages } from '../stores/outboxStore';
import { openSheet } from '../stores/sheetStore';
import { Button } from './Button';
import { MemberRow } from './MemberRow';
import { RecipientSheet } from './RecipientSheet';
import { Tag } from './Tag';

type SharedContent = { attachment: Attachment } | { postId: string } | { quote: Quote };

interface ShareStatusProps {
  member: MemberSummary;
  clientId: string;
}

const ShareStatus: FC<ShareStatusProps> = ({ member, clientId }) => {
  const outboxMessage = useOutboxMessages(member.id).find((message) => message.clientId === clientId);
  if (outboxMessage?.status === 'failed') {
    return (
      <Button
        label="Retry"
        accessibilityLabel={`Retry sending to ${member.name}`}
        variant="destructiveOutline"
        isCompact
        onPress={() => retryOutboxMessage(clientId)}
      />
    );
  }
  return outboxMessage ? (
    <Tag label="Sending" icon="time-outline" tone="neutral" />
  ) : (
    <Tag label="Sent" icon="checkmark" tone="success" />
  );
};

const ShareToChatSheet: FC<{ content: SharedContent }> = ({ content }) => {
  const [clientIdsByMember, setClientIdsByMember] = useState<Record<string, string>>({});

  function shareContent(member: MemberSummary): void {
    if (!clientIdsByMember[member.id]) {
      playLightHaptic();
      setClientIdsByMember({ ...clientIdsByMember, [member.id]: enqueueMessage(member, { text: '', ...content }) });
    }
  }

  return (
    <RecipientSheet
      title="Share to chat"
      renderRecipient={(member) => {
        const clientId = clientIdsByMember[member.id];
        const trailing = clientId ? (
          <ShareStatus member={member} clientId={clientId} />
        ) : (
          <Button
            label="Send"
            accessibilityLabel={`Send to ${member.name}`}
            variant="tonal"
            isCompact
            onPress={() => shareContent(member)}
          />
        );
        return <MemberRow member={member} trailing={trailing} onPress={() => shareContent(member)} />;
      }}
    />
  );
};

export function openShareToChat(content: SharedContent): void {
  openSheet(<ShareToChatSheet content={content} />);
}
