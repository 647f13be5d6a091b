import type { Tone } from '../../constants';
import type { InboxNotification } from '../../services/api';
import type { NotificationTarget } from '../../types/push';
import type { IconName } from '../Icon';

interface NotificationContent {
  title: string;
  icon: IconName;
  tone?: Tone;
}

export function describeNotification({ kind, actor, subjectName }: InboxNotification): NotificationContent {
  const actorName = actor?.name ?? 'A member';
  const contentByKind: Record<InboxNotification['kind'], NotificationContent> = {
    message: { icon: 'chatbubble', title: `${actorName} sent you a message` },
    connection_requested: { icon: 'person-add', title: `${actorName} wants to connect` },
    connection_accepted: { icon: 'people', tone: 'success', title: `${actorName} accepted your connection request` },
    member_followed: { icon: 'person', title: `${actorName} started following you` },
    post_liked: { icon: 'heart', tone: 'error', title: `${actorName} liked your post` },
    post_commented: { icon: 'chatbubble', title: `${actorName} commented on your post` },
    question_answered: { icon: 'chatbubbles', title: `${actorName} answered your question` },
    answer_accepted: { icon: 'checkmark-circle', tone: 'success', title: `${actorName} accepted your answer` },
    firm_invitation: { icon: 'business', title: `${subjectName} invited you to join` },
    firm_join_request: { icon: 'business', title: `${actorName} asked to join ${subjectName}` },
    firm_joined: { icon: 'business', tone: 'success', title: `You are now a member of ${subjectName}` },
    application_received: { icon: 'briefcase', title: `${actorName} applied for ${subjectName}` },
    application_viewed: { icon: 'eye', title: `Your application for ${subjectName} was viewed` },
    application_shortlisted: { icon: 'star', tone: 'accent', title: `You were shortlisted for ${subjectName}` },
    application_rejected: { icon: 'briefcase', title: `Your application for ${subjectName} was not successful` },
    application_withdrawn: { icon: 'briefcase', title: `${actorName} withdrew their application for ${subjectName}` },
    verification_approved: { icon: 'shield-checkmark', tone: 'success', title: 'Your profile is verified' },
    verification_rejected: { icon: 'shield', tone: 'error', title: 'Your verification request was not approved' },
    badge_revoked: { icon: 'shield', tone: 'error', title: 'Your verified badge was removed' },
    report_actioned: { icon: 'flag', tone: 'success', title: 'We acted on your report' },
    report_dismissed: { icon: 'flag', tone: 'neutral', title: 'We reviewed your report and took no action' },
    content_removed: { icon: 'alert-circle', tone: 'error', title: 'We removed something you shared' },
  };
  // A newer server may send a kind that this version of the app lacks.
  return contentByKind[kind] ?? { icon: 'notifications', title: 'New activity on your account' };
}

/** Undefined when the notification has no subject to open. */
export function getNotificationTarget(notification: InboxNotification): NotificationTarget | undefined {
  const { kind, actor, postId, questionId, applicationId, jobId, firmId } = notification;
  if (kind === 'connection_requested') return { name: 'Connections' };
  if (kind.startsWith('verification_') || kind === 'badge_revoked') return { name: 'Verification' };
  if (postId) return { name: 'PostDetail', params: { postId } };
  if (questionId) return { name: 'QuestionDetail', params: { questionId } };
  if (applicationId) return { name: 'Application', params: { applicationId } };
  if (jobId) return { name: 'JobDetail', params: { jobId } };
  if (firmId && kind === 'firm_join_request') return { name: 'FirmMembers', params: { firmId, status: 'requested' } };
  if (firmId) return { name: 'Firm', params: { firmId } };
  return actor ? { name: 'Profile', params: { memberId: actor.id } } : undefined;
}
