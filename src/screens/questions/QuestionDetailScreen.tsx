import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { createInputStyles } from '../../components/inputStyles';
import { Column } from '../../components/Layout';
import { QueryState } from '../../components/QueryState';
import { FooterBar, Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import { useRefreshControl } from '../../components/useRefreshControl';
import { RADII, SPACING } from '../../constants';
import { useStyles } from '../../hooks/useTheme';
import { useDeleteQuestionMutation, useQuestionQuery } from '../../queries/questions';
import { useDraft } from '../../stores/questionDraftStore';
import { useUserId } from '../../stores/sessionStore';
import type { ScreenProps } from '../../types/navigation/root';
import { formatCount } from '../../utils/format';
import { AnswerCard } from './AnswerCard';
import { ContentMenuButton } from './ContentMenuButton';
import { QuestionBodyCard } from './QuestionBodyCard';

export const QuestionDetailScreen: FC<ScreenProps<'QuestionDetail'>> = ({ navigation, route }) => {
  const { questionId } = route.params;
  const inputStyles = useStyles(createInputStyles);
  const userId = useUserId();
  const questionQuery = useQuestionQuery(questionId);
  const deleteMutation = useDeleteQuestionMutation(questionId);
  const refreshControl = useRefreshControl(questionQuery.refetch);
  const answerLabel = useDraft(questionId).body ? 'Continue your answer' : 'Write an answer';

  const menuButton = questionQuery.isSuccess && (
    <ContentMenuButton
      targetType="question"
      target={questionQuery.data}
      deletionMessage="Its answers and votes, and the reputation they earned, are lost too."
      onEdit={() => navigation.navigate('EditQuestion', { questionId })}
      onDelete={() => deleteMutation.mutate(undefined, { onSuccess: () => navigation.goBack() })}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Question" actions={menuButton} />
      <QueryState query={questionQuery}>
        {(question) => (
          <>
            <ScrollContent refreshControl={refreshControl}>
              <QuestionBodyCard question={question} />
              {question.answers.length === 0 ? (
                <EmptyState
                  icon="chatbox-ellipses"
                  title="No answers yet"
                  message="An answer that cites its authority helps most."
                />
              ) : (
                <Section title={formatCount(question.answers.length, 'answer')}>
                  <Column gap="md">
                    {question.answers.map((answer) => (
                      <AnswerCard
                        key={answer.id}
                        answer={answer}
                        questionId={questionId}
                        canAccept={question.author?.id === userId}
                      />
                    ))}
                  </Column>
                </Section>
              )}
            </ScrollContent>
            <FooterBar>
              <Touchable
                label={answerLabel}
                onPress={() => navigation.navigate('WriteAnswer', { questionId })}
                style={[inputStyles.frame, styles.answerButton]}
              >
                <AppText color="textSecondary">{answerLabel}</AppText>
              </Touchable>
            </FooterBar>
          </>
        )}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  answerButton: { paddingHorizontal: SPACING.lg, borderRadius: RADII.pill },
});
