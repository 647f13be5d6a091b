import type { FC } from 'react';
import { FileCard } from '../../components/files/FileCard';
import { useOpenFile } from '../../components/files/useOpenFile';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QuoteCard } from '../../components/QuoteCard';
import { Touchable } from '../../components/Touchable';
import { SharedPostCard } from './SharedPostCard';
import type { ThreadEntry } from './threadEntries';

function describeMissingContent({ id, kind }: ThreadEntry): string {
  if (kind === 'post') return id ? 'This post isn’t available to you.' : 'Shared post';
  return kind === 'file' ? 'This file is no longer available.' : 'This paragraph is no longer in the library.';
}

interface MessageCardProps {
  entry: ThreadEntry;
  onOpenActions(): void;
}

/** The file, post or paragraph that a message carries. */
export const MessageCard: FC<MessageCardProps> = ({ entry, onOpenActions }) => {
  const openFile = useOpenFile();
  const { id, attachment, post, quote } = entry;
  if (attachment) {
    return (
      <FileCard
        file={attachment}
        onPress={() => openFile(attachment)}
        onLongPress={onOpenActions}
        trailing={
          <IconButton
            icon="ellipsis-vertical"
            label={`Options for ${attachment.name}`}
            color="textSecondary"
            onPress={onOpenActions}
          />
        }
      />
    );
  }
  if (post) {
    return <SharedPostCard post={post} onLongPress={onOpenActions} />;
  }
  if (quote) {
    return <QuoteCard quote={quote} onLongPress={onOpenActions} />;
  }
  const description = describeMissingContent(entry);
  return (
    <Touchable label={description} onPress={onOpenActions}>
      <Notice tone="neutral" icon={id ? 'eye-off-outline' : 'newspaper-outline'} message={description} />
    </Touchable>
  );
};
