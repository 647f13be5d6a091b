export const MAX_TEXT_LENGTHS = { post: 3000, reel: 3000, story: 200 } as const;
export const MAX_VIDEO_SECONDS = { reel: 90, story: 15 } as const;
export const MAX_IMAGE_COUNT = 4;
export const MAX_COMMENT_LENGTH = 1000;

export const CAMERA_DENIED_LABEL = 'Allow camera in settings';
