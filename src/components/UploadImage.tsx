import { Image, type ImageProps } from 'expo-image';
import type { FC } from 'react';
import { useUploadSource } from '../hooks/useUploadSource';
import { registerAccountData } from '../stores/accountData';

registerAccountData({ eraseData: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]) });

interface UploadImageProps extends Omit<ImageProps, 'source'> {
  uploadId: string;
}

export const UploadImage: FC<UploadImageProps> = ({ uploadId, ...props }) => (
  <Image source={useUploadSource(uploadId)} recyclingKey={uploadId} accessibilityLabel="" {...props} />
);
