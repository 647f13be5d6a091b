import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { showToast } from '../../stores/toastStore';
import { openActionSheet } from '../ActionSheet';
import { openShareToChat } from '../ShareToChatSheet';

const getPostLink = (postId: string): string => createURL(`posts/${postId}`);

export async function copyPostLink(postId: string): Promise<void> {
  await setStringAsync(getPostLink(postId));
  showToast({ message: 'Link copied' });
}

export function openPostShareSheet(postId: string): void {
  openActionSheet('Share', [
    { icon: 'paper-plane-outline', label: 'Send in a message', onPress: () => openShareToChat({ postId }) },
    {
      icon: 'link-outline',
      label: 'Copy link',
      description: 'It opens only for members who may see the post',
      onPress: () => void copyPostLink(postId),
    },
  ]);
}
