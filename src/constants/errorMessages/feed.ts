import { MAX_IMAGE_COUNT, MAX_VIDEO_SECONDS } from '../posts';

export const FEED_ERROR_MESSAGES = {
  empty_post: 'Write something or add an attachment first.',
  invalid_post_media: `That file can’t be posted. A post takes up to ${MAX_IMAGE_COUNT} photos or one PDF.`,
  post_video_unplayable: 'That video can’t be played. Try another.',
  post_video_too_long: `That video is too long. A reel can last ${MAX_VIDEO_SECONDS.reel} seconds and a story ${MAX_VIDEO_SECONDS.story}.`,
};
