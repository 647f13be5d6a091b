import type { ReactElement } from 'react';
import { CameraScreen } from '../screens/feed/CameraScreen';
import { ComposerScreen } from '../screens/feed/ComposerScreen';
import { EditPostScreen } from '../screens/feed/EditPostScreen';
import { PostDetailScreen } from '../screens/feed/PostDetailScreen';
import { PostImagesScreen } from '../screens/feed/PostImagesScreen';
import { ReelsScreen } from '../screens/feed/ReelsScreen';
import { StoriesScreen } from '../screens/feed/StoriesScreen';
import { CreateFirmScreen } from '../screens/firms/CreateFirmScreen';
import { EditFirmScreen } from '../screens/firms/EditFirmScreen';
import { FirmFollowersScreen } from '../screens/firms/FirmFollowersScreen';
import { FirmMembersScreen } from '../screens/firms/FirmMembersScreen';
import { FirmScreen } from '../screens/firms/FirmScreen';
import { InviteFirmMemberScreen } from '../screens/firms/InviteFirmMemberScreen';
import { MyFirmsScreen } from '../screens/firms/MyFirmsScreen';
import { ApplicantsScreen } from '../screens/jobs/ApplicantsScreen';
import { ApplicationScreen } from '../screens/jobs/ApplicationScreen';
import { ApplyScreen } from '../screens/jobs/ApplyScreen';
import { EditJobScreen } from '../screens/jobs/EditJobScreen';
import { JobDetailScreen } from '../screens/jobs/JobDetailScreen';
import { MyApplicationsScreen } from '../screens/jobs/MyApplicationsScreen';
import { PostJobScreen } from '../screens/jobs/PostJobScreen';
import { PostedJobsScreen } from '../screens/jobs/PostedJobsScreen';
import { BookmarksScreen } from '../screens/library/BookmarksScreen';
import { DownloadsScreen } from '../screens/library/DownloadsScreen';
import { JudgmentScreen } from '../screens/library/JudgmentScreen';
import { ThreadScreen } from '../screens/messages/ThreadScreen';
import { BlockedMembersScreen } from '../screens/people/BlockedMembersScreen';
import { ConnectionsScreen } from '../screens/people/ConnectionsScreen';
import { EditExperienceScreen } from '../screens/people/EditExperienceScreen';
import { EditProfileScreen } from '../screens/people/EditProfileScreen';
import { EditQualificationScreen } from '../screens/people/EditQualificationScreen';
import { NetworkScreen } from '../screens/people/NetworkScreen';
import { NotificationSettingsScreen } from '../screens/people/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/people/NotificationsScreen';
import { PeopleSearchScreen } from '../screens/people/PeopleSearchScreen';
import { PrivacySettingsScreen } from '../screens/people/PrivacySettingsScreen';
import { ProfileScreen } from '../screens/people/ProfileScreen';
import { VerificationScreen } from '../screens/people/VerificationScreen';
import { AskQuestionScreen } from '../screens/questions/AskQuestionScreen';
import { ChooseQuestionScreen } from '../screens/questions/ChooseQuestionScreen';
import { EditAnswerScreen } from '../screens/questions/EditAnswerScreen';
import { EditQuestionScreen } from '../screens/questions/EditQuestionScreen';
import { LeaderboardScreen } from '../screens/questions/LeaderboardScreen';
import { QuestionDetailScreen } from '../screens/questions/QuestionDetailScreen';
import { ReputationScreen } from '../screens/questions/ReputationScreen';
import { WriteAnswerScreen } from '../screens/questions/WriteAnswerScreen';
import { ReviewQueueScreen } from '../screens/review/ReviewQueueScreen';
import { SuspendedMembersScreen } from '../screens/review/SuspendedMembersScreen';
import { AccountMenuScreen } from '../screens/settings/AccountMenuScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { FileViewerScreen } from '../screens/storage/FileViewerScreen';
import { StorageScreen } from '../screens/storage/StorageScreen';
import type { Account } from '../services/api';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function renderMemberScreens(account: Account): ReactElement {
  return (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
      <Stack.Screen name="Camera" component={CameraScreen} />
      <Stack.Screen name="Composer" component={ComposerScreen} />
      <Stack.Screen name="EditPost" component={EditPostScreen} />
      <Stack.Screen name="PostDetail" component={PostDetailScreen} />
      <Stack.Screen name="PostImages" component={PostImagesScreen} />
      <Stack.Screen name="Reels" component={ReelsScreen} />
      <Stack.Screen name="Stories" component={StoriesScreen} />
      <Stack.Screen name="CreateFirm" component={CreateFirmScreen} />
      <Stack.Screen name="EditFirm" component={EditFirmScreen} />
      <Stack.Screen name="FirmFollowers" component={FirmFollowersScreen} />
      <Stack.Screen name="FirmMembers" component={FirmMembersScreen} />
      <Stack.Screen name="Firm" component={FirmScreen} />
      <Stack.Screen name="InviteFirmMember" component={InviteFirmMemberScreen} />
      <Stack.Screen name="MyFirms" component={MyFirmsScreen} />
      <Stack.Screen name="Applicants" component={ApplicantsScreen} />
      <Stack.Screen name="Application" component={ApplicationScreen} />
      <Stack.Screen name="Apply" component={ApplyScreen} />
      <Stack.Screen name="EditJob" component={EditJobScreen} />
      <Stack.Screen name="JobDetail" component={JobDetailScreen} />
      <Stack.Screen name="MyApplications" component={MyApplicationsScreen} />
      <Stack.Screen name="PostJob" component={PostJobScreen} />
      <Stack.Screen name="PostedJobs" component={PostedJobsScreen} />
      <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
      <Stack.Screen name="Downloads" component={DownloadsScreen} />
      <Stack.Screen name="Judgment" component={JudgmentScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      <Stack.Screen name="Connections" component={ConnectionsScreen} />
      <Stack.Screen name="EditExperience" component={EditExperienceScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="EditQualification" component={EditQualificationScreen} />
      <Stack.Screen name="Network" component={NetworkScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="PeopleSearch" component={PeopleSearchScreen} />
      <Stack.Screen name="PrivacySettings" component={PrivacySettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Verification" component={VerificationScreen} />
      <Stack.Screen name="AskQuestion" component={AskQuestionScreen} />
      <Stack.Screen name="ChooseQuestion" component={ChooseQuestionScreen} />
      <Stack.Screen name="EditAnswer" component={EditAnswerScreen} />
      <Stack.Screen name="EditQuestion" component={EditQuestionScreen} />
      <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
      <Stack.Screen name="Reputation" component={ReputationScreen} />
      <Stack.Screen name="WriteAnswer" component={WriteAnswerScreen} />
      {account.isStaff && <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />}
      {account.isStaff && <Stack.Screen name="SuspendedMembers" component={SuspendedMembersScreen} />}
      <Stack.Screen name="AccountMenu" component={AccountMenuScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="FileViewer" component={FileViewerScreen} />
      <Stack.Screen name="Storage" component={StorageScreen} />
    </>
  );
}
