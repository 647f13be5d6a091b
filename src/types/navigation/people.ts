export type PeopleRoutes = {
  Profile: { memberId: string };
  EditProfile: undefined;
  EditExperience: { entryId?: string };
  EditQualification: { entryId?: string };
  Verification: undefined;
  Network: { memberId: string; initialList: 'connections' | 'followers' };
  PeopleSearch: { tab: 'firms' } | undefined;
  Connections: undefined;
  Notifications: undefined;
  PrivacySettings: undefined;
  NotificationSettings: undefined;
  BlockedMembers: undefined;
  ReviewQueue: undefined;
};
