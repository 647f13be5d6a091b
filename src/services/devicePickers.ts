import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { LocalFile } from '../types/files';
import { getFileExtension, replaceFileExtension } from '../utils/files';

/** The image types that the server can decode. */
const DECODABLE_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

/** On iOS the media picker resolves during its closing animation, when a sheet cannot be presented. */
const PICKER_DISMISSAL_MS = Platform.OS === 'ios' ? 600 : 0;

export interface DocumentPickerOptions {
  mimeTypes?: string[];
  isMultiple?: boolean;
}

export async function launchDocumentPicker({ mimeTypes, isMultiple }: DocumentPickerOptions): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: isMultiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mimeType: mimeType || 'application/octet-stream',
    sizeBytes: size ?? new File(uri).size,
  }));
}

export async function requestPhotoAccess(): Promise<boolean> {
  return (await requestMediaLibraryPermissionsAsync()).granted;
}

async function convertToJpeg(sourceUri: string, name: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  context.release();
  image.release();
  const sizeBytes = new File(uri).size;
  return { uri, width, height, sizeBytes, name: replaceFileExtension(name, '.jpg'), mimeType: 'image/jpeg' };
}

async function convertAsset(asset: ImagePickerAsset): Promise<LocalFile> {
  const isVideo = asset.type === 'video';
  const mimeType = asset.mimeType ?? (isVideo ? 'video/mp4' : 'application/octet-stream');
  const name = asset.fileName ?? (isVideo ? 'Video' : 'Photo') + getFileExtension(asset.uri);
  if (!isVideo && !DECODABLE_IMAGE_TYPES.includes(mimeType)) {
    return convertToJpeg(asset.uri, name);
  }
  return {
    uri: asset.uri,
    name,
    mimeType,
    sizeBytes: asset.fileSize ?? new File(asset.uri).size,
    width: asset.width,
    height: asset.height,
    durationMs: asset.duration ?? undefined,
  };
}

/** HEIC becomes JPEG: the iOS picker converts it in `Compatible` mode, and `convertAsset` does on Android. */
export async function launchMediaPicker(options: ImagePickerOptions): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    shouldDownloadFromNetwork: true,
    ...options,
  });
  await new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
  const files: LocalFile[] = [];
  // One at a time, because a conversion holds the decoded image in memory.
  for (const asset of assets ?? []) {
    files.push(await convertAsset(asset));
  }
  return files;
}
