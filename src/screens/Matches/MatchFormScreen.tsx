import { type Sport, SPORT_CATALOGUE, SPORTS } from '@outdo/domain';
import { useState } from 'react';
import {
  Button,
  CardsSkeleton,
  Chip,
  ChipRow,
  Column,
  FormError,
  Header,
  Screen,
  ScrollContent,
  SegmentedControl,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMatchMutation } from '../../hooks/useMatches';
import { useAthleteProfile } from '../../hooks/useUsers';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { DateField } from './form/DateField';
import { LocationFields } from './form/LocationFields';
import {
  applyDraftChanges,
  type ChangeMatchDraft,
  createMatchDraft,
  createSportSettings,
  type MatchDraft,
  selectDefaultSport,
  toNewMatch,
} from '../../components/matches/matchDraft';
import { FormatField, LevelField, ModeField } from './form/RulesFields';
import { TeamsField } from './form/TeamsField';
import { useSuggestedDates } from '../../hooks/useSuggestedDates';

const ACCESS_OPTIONS = [
  { value: 'invite', label: 'Invite athletes' },
  { value: 'public', label: 'Open game' },
] as const;

export function MatchFormScreen(props: ScreenProps<'MatchForm'>) {
  const user = useCurrentUser();
  const { opponent, sport } = props.route.params ?? {};
  const opponentProfile = useAthleteProfile(opponent?.id ?? user.id);
  if (opponent && !sport && opponentProfile.isLoading) {
    return (
      <Screen header={<Header title="Invite to play" isModal />}>
        <ScrollContent>
          <CardsSkeleton heights={[44, 160, 120]} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <MatchForm {...props} defaultSport={selectDefaultSport(user.sports, opponentProfile.data?.sports)} />
  );
}

function getTitle(draft: MatchDraft, params: ScreenProps<'MatchForm'>['route']['params']): string {
  if (draft.access === 'public') return 'Post a game';
  if (params?.rematch) return 'Rematch';
  return params?.opponent ? 'Invite to play' : 'New match';
}

function getSubmitButton(draft: MatchDraft, isPast: boolean) {
  if (draft.access === 'public') {
    return isPast
      ? { label: 'Pick a later time', isDisabled: true }
      : ({ label: 'Post game', icon: 'megaphone-outline' } as const);
  }
  if (draft.opponents.length === 0) return { label: 'Add an opponent', isDisabled: true };
  return isPast ? { label: 'Continue to the score' } : ({ label: 'Send invitation', icon: 'flash' } as const);
}

function MatchForm({ route, navigation, defaultSport }: ScreenProps<'MatchForm'> & { defaultSport: Sport }) {
  const user = useCurrentUser();
  const [initialDraft] = useState(() => createMatchDraft(route.params ?? {}, defaultSport));
  const [draft, setDraft] = useState(initialDraft);
  const changeDraft: ChangeMatchDraft = (changes) =>
    setDraft((previous) => applyDraftChanges(previous, changes));
  const allowLeaving = useDiscardGuard(JSON.stringify(draft) !== JSON.stringify(initialDraft));

  const hasSingleOpponent = draft.opponents.length === 1 && draft.teammates.length === 0;
  const suggestions = useSuggestedDates(hasSingleOpponent ? draft.opponents[0]?.id : undefined);
  const scheduledAt = draft.scheduledAt ?? suggestions.firstDate;
  const isPast = scheduledAt <= suggestions.openedAt;
  const sports = [...new Set([initialDraft.sport, ...user.sports.map(({ sport }) => sport), ...SPORTS])];

  const create = useMatchMutation((matches) => matches.createMatch(toNewMatch(draft, user.id, scheduledAt)), {
    hasInlineError: true,
    onSuccess: ({ id: matchId }) => {
      allowLeaving();
      navigation.replace('MatchDetail', { matchId });
      if (isPast) navigation.push('ScoreEntry', { matchId });
    },
  });

  return (
    <Screen
      header={<Header title={getTitle(draft, route.params)} isModal />}
      coverSport={draft.sport}
      coverHeight={170}
      footer={
        <Column flex={1} gap={spacing.sm}>
          <FormError error={create.error} />
          <Button
            {...getSubmitButton(draft, isPast)}
            isLoading={create.isPending || (!draft.scheduledAt && suggestions.isLoading)}
            onPress={() => create.mutate()}
          />
        </Column>
      }
    >
      <ScrollContent gap={20}>
        <Column gap={spacing.sm}>
          {initialDraft.opponents.length === 0 && (
            <SegmentedControl
              options={ACCESS_OPTIONS}
              value={draft.access}
              onChange={(access) => changeDraft({ access })}
            />
          )}
          <ChipRow>
            {sports.map((sport) => (
              <Chip
                key={sport}
                label={SPORT_CATALOGUE[sport].label}
                sport={sport}
                isSelected={sport === draft.sport}
                onPress={() =>
                  sport !== draft.sport && changeDraft(createSportSettings(sport, hasSingleOpponent))
                }
              />
            ))}
          </ChipRow>
        </Column>
        <TeamsField draft={draft} onChange={changeDraft} />
        <DateField
          value={scheduledAt}
          suggestions={suggestions}
          isPastAllowed={draft.access === 'invite'}
          onChange={(date) => changeDraft({ scheduledAt: date })}
        />
        {draft.access === 'public' && <LevelField draft={draft} onChange={changeDraft} />}
        <ModeField draft={draft} onChange={changeDraft} />
        <FormatField draft={draft} onChange={changeDraft} />
        <LocationFields sport={draft.sport} draft={draft} onChange={changeDraft} />
      </ScrollContent>
    </Screen>
  );
}
