import type { Routes } from './context.js';
import { accountRoutes } from './modules/account/routes.js';
import { applicationRoutes } from './modules/applications/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { bookmarkRoutes } from './modules/bookmarks/routes.js';
import { quoteRoutes } from './modules/citations/routes.js';
import { commentRoutes } from './modules/comments/routes.js';
import { feedRoutes } from './modules/feed/routes.js';
import { uploadRoutes } from './modules/files/routes.js';
import { firmMembershipRoutes } from './modules/firms/membership-routes.js';
import { firmRoutes } from './modules/firms/routes.js';
import { jobRoutes } from './modules/jobs/routes.js';
import { judgmentSearchRoutes } from './modules/judgment-search/routes.js';
import { judgmentRoutes } from './modules/judgments/routes.js';
import { legalRoutes } from './modules/legal/routes.js';
import { memberSearchRoutes } from './modules/member-search/routes.js';
import { messageRoutes } from './modules/messages/routes.js';
import { reportRoutes } from './modules/moderation/routes.js';
import { moderationRoutes } from './modules/moderation/staff-routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { planRoutes } from './modules/plans/routes.js';
import { postRoutes } from './modules/posts/routes.js';
import { profileRoutes } from './modules/profiles/routes.js';
import { answerRoutes } from './modules/questions/answer-routes.js';
import { questionRoutes } from './modules/questions/routes.js';
import { relationshipRoutes } from './modules/relationships/routes.js';
import { reputationRoutes } from './modules/reputation/routes.js';
import { storageRoutes } from './modules/storage/routes.js';
import { storyRoutes } from './modules/stories/routes.js';
import { verificationRoutes } from './modules/verification/routes.js';

/** Served under /api/v1. */
export const apiRoutes: Routes[] = [
  accountRoutes,
  applicationRoutes,
  authRoutes,
  bookmarkRoutes,
  quoteRoutes,
  commentRoutes,
  feedRoutes,
  uploadRoutes,
  firmMembershipRoutes,
  firmRoutes,
  jobRoutes,
  judgmentSearchRoutes,
  judgmentRoutes,
  legalRoutes,
  memberSearchRoutes,
  messageRoutes,
  reportRoutes,
  moderationRoutes,
  notificationRoutes,
  planRoutes,
  postRoutes,
  profileRoutes,
  answerRoutes,
  questionRoutes,
  relationshipRoutes,
  reputationRoutes,
  storageRoutes,
  storyRoutes,
  verificationRoutes,
];
