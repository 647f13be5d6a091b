import type { ReactElement } from 'react';
import { AskQuestionScreen } from '../screens/questions/AskQuestionScreen';
import { ChooseQuestionScreen } from '../screens/questions/ChooseQuestionScreen';
import { EditAnswerScreen } from '../screens/questions/EditAnswerScreen';
import { EditQuestionScreen } from '../screens/questions/EditQuestionScreen';
import { LeaderboardScreen } from '../screens/questions/LeaderboardScreen';
import { QuestionDetailScreen } from '../screens/questions/QuestionDetailScreen';
import { ReputationScreen } from '../screens/questions/ReputationScreen';
import { WriteAnswerScreen } from '../screens/questions/WriteAnswerScreen';
import { AccountMenuScreen } from '../screens/settings/AccountMenuScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { Account } from '../services/api';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function renderMemberScreens(account: Account): ReactElement {
  return (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
      <Stack.Screen name="AskQuestion" component={AskQuestionScreen} />
      <Stack.Screen name="ChooseQuestion" component={ChooseQuestionScreen} />
      <Stack.Screen name="EditAnswer" component={EditAnswerScreen} />
      <Stack.Screen name="EditQuestion" component={EditQuestionScreen} />
      <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
      <Stack.Screen name="Reputation" component={ReputationScreen} />
      <Stack.Screen name="WriteAnswer" component={WriteAnswerScreen} />
      <Stack.Screen name="AccountMenu" component={AccountMenuScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </>
  );
}
