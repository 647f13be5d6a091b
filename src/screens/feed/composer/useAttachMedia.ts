import { useMutation } from '@tanstack/react-query';
import { MAX_VIDEO_SECONDS } from '../../../constants/posts';
import type { Mutation } from '../../../queries/types';
import { getAppServices } from '../../../services/appServices';
import { editPostDraft } from '../../../stores/postDraftStore';
import type { LocalFile } from '../../../types/files';
import { RequestError } from '../../../utils/errors';

async function prepareVideoFiles(video: LocalFile, maxSeconds: number): Promise<LocalFile[]> {
  const { durationMs, poster } = await getAppServices()
    .video.inspectVideo(video.uri)
    .catch((error: unknown) => {
      throw new RequestError(422, 'post_video_unplayable', `inspectVideo failed: ${String(error)}`);
    });
  if (Math.round(durationMs / 1000) > maxSeconds) {
    throw new RequestError(422, 'post_video_too_long', `durationMs ${durationMs} exceeds ${maxSeconds} s`);
  }
  return [{ ...video, durationMs }, poster];
}

/** Makes a photo, or a video with its poster, the media of the reel or story draft. */
export function useAttachMedia(kind: 'reel' | 'story'): Mutation<LocalFile, LocalFile[]> {
  return useMutation({
    mutationFn: async (file) =>
      file.mimeType.startsWith('image/') ? [file] : prepareVideoFiles(file, MAX_VIDEO_SECONDS[kind]),
    onSuccess: (files) => editPostDraft(kind, { files }),
  });
}
