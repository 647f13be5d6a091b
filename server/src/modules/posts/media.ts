import type { Executor } from '../../db/client.js';
import type { uploads } from '../../db/schema/files.js';
import { postMedia } from '../../db/schema/posts.js';
import { ApiError } from '../../utils/errors.js';
import { requireOwnUpload } from '../files/attachments.js';
import type { PostKind } from './schemas.js';

type Upload = typeof uploads.$inferSelect;

interface MediaRule {
  description: string;
  acceptsMedia(media: Upload[]): boolean;
  maxVideoSeconds: number;
}

const isImage = (upload: Upload): boolean => upload.purpose === 'post_image';
const isPdf = (upload: Upload): boolean => upload.mimeType === 'application/pdf';
const isVideoWithOptionalPoster = ([video, ...posters]: Upload[]): boolean =>
  video?.purpose === 'post_video' && posters.length <= 1 && posters.every(isImage);

const MEDIA_RULES: Record<PostKind, MediaRule> = {
  post: {
    description: 'images or one PDF',
    acceptsMedia: (media) => media.every(isImage) || (media.length === 1 && media.every(isPdf)),
    maxVideoSeconds: 0,
  },
  reel: {
    description: 'one video, optionally followed by its poster',
    acceptsMedia: isVideoWithOptionalPoster,
    maxVideoSeconds: 90,
  },
  story: {
    description: 'one image, or one video optionally followed by its poster',
    acceptsMedia: (media) => isVideoWithOptionalPoster(media) || (media.length === 1 && media.every(isImage)),
    maxVideoSeconds: 15,
  },
};

function assertMediaAllowed(kind: PostKind, media: Upload[]): void {
  const { description, acceptsMedia, maxVideoSeconds } = MEDIA_RULES[kind];
  if (!acceptsMedia(media)) {
    throw new ApiError(422, 'invalid_post_media', `uploadIds of kind "${kind}" must be ${description}`);
  }
  // Rounded, because a camera that stops at the limit overshoots it by a few frames.
  const durationSeconds = Math.round((media[0]?.durationMs ?? 0) / 1000);
  if (durationSeconds > maxVideoSeconds) {
    throw new ApiError(
      422,
      'post_video_too_long',
      `Video lasts ${durationSeconds} s; the maximum for kind "${kind}" is ${maxVideoSeconds} s`,
    );
  }
}

/** Checks the ownership, type, count and duration of `uploadIds`, then references them from `post`. */
export async function attachMedia(
  transaction: Executor,
  post: { id: string; authorId: string; kind: PostKind },
  uploadIds: string[],
): Promise<void> {
  const media: Upload[] = [];
  for (const uploadId of uploadIds) {
    media.push(await requireOwnUpload(transaction, post.authorId, uploadId, ['post_image', 'post_video', 'document']));
  }
  assertMediaAllowed(post.kind, media);
  if (uploadIds.length > 0) {
    await transaction
      .insert(postMedia)
      .values(uploadIds.map((uploadId, position) => ({ postId: post.id, position, uploadId })));
  }
}
