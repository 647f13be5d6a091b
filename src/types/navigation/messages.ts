export type MessageRoutes = {
  Thread: { memberId: string };
};
