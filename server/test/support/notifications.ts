import type { TestMember } from './members.js';

export const listNotifications = async (member: TestMember) => (await member.get('/notifications')).json().items;

export const listNotificationKinds = async (member: TestMember) =>
  (await listNotifications(member)).map(({ kind }) => kind);

export const getBadgeCounts = async (member: TestMember) => (await member.get('/notifications/counts')).json();
