import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Column, FormError, Header, Notice, Screen, ScrollContent } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMatchMutation } from '../../hooks/useMatches';
import type { Match } from '../../models/match.model';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { DateField } from './form/DateField';
import { LocationFields } from './form/LocationFields';
import { toLocationFields } from '../../components/matches/matchDraft';
import { useSuggestedDates } from '../../hooks/useSuggestedDates';
import { MatchLoader } from './MatchLoader';

export function MatchEditScreen({ route }: ScreenProps<'MatchEdit'>) {
  return (
    <MatchLoader matchId={route.params.matchId} isModal>
      {(match) => <MatchEditForm match={match} />}
    </MatchLoader>
  );
}

function MatchEditForm({ match }: { match: Match }) {
  const navigation = useNavigation();
  const savedDraft = {
    scheduledAt: match.scheduledAt,
    venue: match.venue,
    locationName: match.locationName ?? '',
    note: match.note ?? '',
  };
  const [draft, setDraft] = useState(savedDraft);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(savedDraft);
  const isRescheduled = draft.scheduledAt.getTime() !== match.scheduledAt.getTime();
  const allowLeaving = useDiscardGuard(hasChanges);
  const otherIds = match.participantIds.filter((userId) => userId !== match.organiserId);
  const suggestions = useSuggestedDates(otherIds.length === 1 ? otherIds[0] : undefined);

  const save = useMatchMutation(
    (matches) =>
      matches.editMatch(match.id, {
        ...toLocationFields(draft),
        scheduledAt: draft.scheduledAt.toISOString(),
      }),
    {
      hasInlineError: true,
      onSuccess: () => {
        allowLeaving();
        navigation.goBack();
      },
    },
  );

  return (
    <Screen
      header={<Header title="Edit match" isModal />}
      footer={
        <Column flex={1} gap={spacing.sm}>
          <FormError error={save.error} />
          <Button
            label={hasChanges ? 'Save changes' : 'Nothing changed yet'}
            isDisabled={!hasChanges}
            isLoading={save.isPending}
            onPress={() => save.mutate()}
          />
        </Column>
      }
    >
      <ScrollContent gap={20}>
        <DateField
          value={draft.scheduledAt}
          suggestions={suggestions}
          onChange={(scheduledAt) => setDraft({ ...draft, scheduledAt })}
        />
        {isRescheduled && otherIds.length > 0 && (
          <Notice message="Everyone is asked to accept the new time." />
        )}
        <LocationFields
          sport={match.sport}
          draft={draft}
          onChange={(changes) => setDraft({ ...draft, ...changes })}
        />
      </ScrollContent>
    </Screen>
  );
}
