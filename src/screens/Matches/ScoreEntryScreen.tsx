import { calculateScoreTotals, findScoreError, SPORT_CATALOGUE } from '@outdo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  Column,
  EmptyState,
  FormError,
  Header,
  Notice,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useAppContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMatchMutation } from '../../hooks/useMatches';
import type { Match } from '../../models/match.model';
import type { ScreenProps } from '../../routes';
import { colors, spacing } from '../../theme';
import { describeFormat, OUTCOME_LABELS } from '../../utils/matchText';
import { MatchLoader } from './MatchLoader';
import { OutcomeFields } from './score/OutcomeFields';
import { createScoreDraft, type ScoreDraft, toScoreSubmission } from './score/scoreDraft';
import { SCORE_EDITORS } from './score/ScoreEditors';
import { describeMissingStep, describeSubmission } from './score/scoreStatus';

export function ScoreEntryScreen({ route }: ScreenProps<'ScoreEntry'>) {
  return (
    <MatchLoader matchId={route.params.matchId} isModal>
      {(match) => <ScoreForm match={match} />}
    </MatchLoader>
  );
}

function ScoreForm({ match }: { match: Match }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { userId } = useAccount();
  const [initialDraft] = useState(() => createScoreDraft(match));
  const [draft, setDraft] = useState(initialDraft);
  const changeDraft = (changes: Partial<ScoreDraft>) => setDraft({ ...draft, ...changes });
  const canSubmit = match.allowsAction('submitResult');
  const allowLeaving = useDiscardGuard(canSubmit && draft !== initialDraft);

  const submission = toScoreSubmission(match, draft);
  const error = findScoreError(match, submission);
  const missingStep = describeMissingStep(match, draft, error);
  const { periods, ...outcomeFields } = submission;
  const submit = useMatchMutation(
    (matches) =>
      matches.submitResult(match.id, { ...outcomeFields, score: periods.map((row) => ({ periods: row })) }),
    {
      hasInlineError: true,
      onSuccess: () => {
        allowLeaving();
        navigation.goBack();
        showToast({ message: 'Sent to the other side to confirm', tone: 'success' });
      },
    },
  );

  if (!canSubmit && !submit.isPending && !submit.isSuccess) {
    return (
      <Screen header={<Header isModal />}>
        <EmptyState
          icon="checkmark-done"
          title="No score to enter"
          message="Someone has entered it already, or the match has changed."
          action={{
            label: 'See the match',
            onPress: () => navigation.dispatch(StackActions.popTo('MatchDetail', { matchId: match.id })),
          }}
        />
      </Screen>
    );
  }

  const ScoreEditor = SCORE_EDITORS[match.format];
  const [firstTotal, secondTotal] = calculateScoreTotals(match, periods);
  const isStoppedAtLevelSets = error?.code === 'undecided' && firstTotal === secondTotal;
  const isCorrection = match.state === 'disputed';
  return (
    <Screen
      coverSport={match.sport}
      header={<Header title={isCorrection ? 'Correct the score' : 'Enter the score'} isModal />}
      footer={
        <Column flex={1} gap={spacing.sm}>
          <FormError error={submit.error} />
          <Row gap={spacing.sm}>
            {isStoppedAtLevelSets && (
              <Button
                label={OUTCOME_LABELS.unfinished}
                variant="secondary"
                flex={1.6}
                onPress={() => changeDraft({ outcome: 'unfinished' })}
              />
            )}
            <Button
              flex={1}
              label={missingStep ?? (isCorrection ? 'Send corrected score' : 'Send score')}
              isDisabled={missingStep !== undefined}
              isLoading={submit.isPending}
              onPress={() => submit.mutate()}
            />
          </Row>
        </Column>
      }
    >
      <ScrollContent gap={spacing.md}>
        <Column>
          <Text variant="title" aria-live="polite" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {missingStep ? 'How did it go?' : describeSubmission(match, submission, userId)}
          </Text>
          <Text variant="secondary">{`${SPORT_CATALOGUE[match.sport].label} · ${describeFormat(match)}`}</Text>
        </Column>
        {match.disputeReason ? (
          <Notice
            icon="chatbubble-ellipses-outline"
            color={colors.warning}
            message={`“${match.disputeReason}”`}
          />
        ) : null}
        {draft.outcome !== 'walkover' && (
          <ScoreEditor match={match} draft={draft} error={error} onChange={changeDraft} />
        )}
        <OutcomeFields match={match} draft={draft} onChange={changeDraft} />
      </ScrollContent>
    </Screen>
  );
}
