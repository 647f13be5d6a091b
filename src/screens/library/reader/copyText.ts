import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../../../stores/toastStore';

export async function copyText(text: string, confirmation: string): Promise<void> {
  await setStringAsync(text);
  showToast({ kind: 'success', message: confirmation });
}
