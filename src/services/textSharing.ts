import { Share } from 'react-native';

export interface TextSharingServices {
  /** Opens the phone's share sheet. */
  shareText(message: string): Promise<unknown>;
}

export function createTextSharingServices(): TextSharingServices {
  return { shareText: (message) => Share.share({ message }) };
}
