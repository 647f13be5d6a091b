export type PeopleRoutes = {
  Profile: { memberId: string };
  PeopleSearch: undefined;
  Connections: undefined;
  Notifications: undefined;
  PrivacySettings: undefined;
  NotificationSettings: undefined;
  BlockedMembers: undefined;
  ReviewQueue: undefined;
};
