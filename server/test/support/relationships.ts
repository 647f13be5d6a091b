import { createMember, type TestMember } from './members.js';

export const sendConnectionRequest = (sender: TestMember, recipient: TestMember) =>
  sender.put(`/connection-requests/sent/${recipient.id}`);

export async function createPendingRequest() {
  const [sender, recipient] = await Promise.all([createMember(), createMember()]);
  await sendConnectionRequest(sender, recipient);
  return { sender, recipient };
}

export const getProfile = async (viewer: TestMember, member = viewer) =>
  (await viewer.get(`/members/${member.id}`)).json();

export const getConnectionStatus = async (viewer: TestMember, member: TestMember) =>
  (await getProfile(viewer, member)).relationship.connectionStatus;
