import type { Attachment, Post } from '../../src/services/api';
import { buildMember } from './account';

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    kind: 'post',
    author: buildMember(),
    firm: null,
    text: 'A note',
    citationLinks: [],
    visibility: 'public',
    tags: [],
    quote: null,
    media: [],
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    canManage: false,
    editedAt: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export const VIDEO_ATTACHMENT: Attachment = {
  uploadId: 'video-1',
  name: 'video.mp4',
  mimeType: 'video/mp4',
  sizeBytes: 1000,
  width: 720,
  height: 1280,
  durationMs: 6000,
};
