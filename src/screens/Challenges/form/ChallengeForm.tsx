import {
  type ChallengeRules,
  getCalendarDate,
  LIMITS,
  SPORT_CATALOGUE,
  SPORTS,
  suggestChallengeTitle,
} from '@outdo/domain';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  Field,
  FormError,
  Header,
  Notice,
  Screen,
  ScrollContent,
  SegmentedControl,
  Text,
  TextField,
} from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { colors, spacing } from '../../../theme';
import {
  type ChallengeDraft,
  changeSport,
  findDateError,
  getDefaultTargetText,
  parseTarget,
  toRules,
} from './challengeDraft';
import { DatesField } from './DatesField';
import { TargetField } from './TargetField';
import { TitleCard } from './TitleCard';
import { TypePicker } from './TypePicker';

const ACCESS_OPTIONS = [
  { value: 'public', label: 'Anyone' },
  { value: 'invite', label: 'Invite only' },
] as const;

const ACCESS_HINTS = {
  public: 'Listed for every athlete.',
  invite: 'Only athletes with an invitation or the code can see it.',
};

export interface ChallengeFormValues extends Pick<ChallengeDraft, 'description' | 'access' | 'timeZone'> {
  title: string;
  rules: ChallengeRules;
}

interface ChallengeFormProps {
  heading: string;
  initialDraft: ChallengeDraft;
  /** An edit keeps the access, and after the start the rules too. */
  editableFields?: 'all' | 'rulesAndText' | 'text';
  /** Says who is invited, under the preview. */
  invitees?: ReactNode;
  getSubmitLabel: (draft: ChallengeDraft) => string;
  isSaving: boolean;
  error: Error | null;
  /** Calls `allowClosing` before it leaves the screen. */
  onSubmit: (values: ChallengeFormValues, allowClosing: () => void) => void;
}

export function ChallengeForm({
  heading,
  initialDraft,
  editableFields = 'all',
  invitees,
  getSubmitLabel,
  isSaving,
  error,
  onSubmit,
}: ChallengeFormProps) {
  const [firstDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const allowClosing = useDiscardGuard(draft !== firstDraft);
  const updateDraft = (changes: Partial<ChallengeDraft>) => setDraft({ ...draft, ...changes });

  const hasEditableRules = editableFields !== 'text';
  const rules = toRules(draft);
  const suggestedTitle = draft.endDate < draft.startDate ? 'New challenge' : suggestChallengeTitle(rules);
  const problem = hasEditableRules ? findProblem(draft) : undefined;
  const submitForm = () => {
    const { description, access, timeZone } = draft;
    onSubmit(
      { title: draft.title?.trim() || suggestedTitle, description, access, timeZone, rules },
      allowClosing,
    );
  };

  return (
    <Screen
      header={<Header title={heading} isModal />}
      footer={
        <Column flex={1} gap={spacing.sm}>
          <FormError error={error} />
          <Button
            label={problem ?? getSubmitLabel(draft)}
            isDisabled={problem !== undefined}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </Column>
      }
    >
      <ScrollContent>
        <TitleCard
          draft={draft}
          suggestedTitle={suggestedTitle}
          onChangeTitle={(title) => updateDraft({ title })}
        />
        {invitees}
        {hasEditableRules ? (
          <RuleFields draft={draft} firstSport={firstDraft.sport} onChange={setDraft} />
        ) : (
          <Notice
            icon="lock-closed-outline"
            color={colors.warning}
            message="This challenge has started, so its sport, goal and dates are fixed."
          />
        )}
        {editableFields === 'all' && (
          <Field label="Who can join">
            <SegmentedControl
              options={ACCESS_OPTIONS}
              value={draft.access}
              onChange={(access) => updateDraft({ access })}
            />
            <Text variant="secondary">{ACCESS_HINTS[draft.access]}</Text>
          </Field>
        )}
        <TextField
          label="Description (optional)"
          placeholder="What's at stake? Last place buys the coffee."
          value={draft.description}
          onChangeText={(description) => updateDraft({ description })}
          maxLength={LIMITS.longTextLength}
          multiline
        />
      </ScrollContent>
    </Screen>
  );
}

interface RuleFieldsProps {
  draft: ChallengeDraft;
  /** Listed before the athlete's own sports, so that the initial selection is in view. */
  firstSport: ChallengeDraft['sport'];
  onChange: (draft: ChallengeDraft) => void;
}

function RuleFields({ draft, firstSport, onChange }: RuleFieldsProps) {
  const ownSports = useCurrentUser().sports.map(({ sport }) => sport);
  return (
    <>
      <Field label="Sport">
        <ChipRow>
          {[...new Set([firstSport, ...ownSports, ...SPORTS])].map((sport) => (
            <Chip
              key={sport}
              sport={sport}
              label={SPORT_CATALOGUE[sport].label}
              isSelected={sport === draft.sport}
              onPress={() => onChange(changeSport(draft, sport))}
            />
          ))}
        </ChipRow>
      </Field>
      <TypePicker
        sport={draft.sport}
        value={draft.type}
        onChange={(type) => onChange({ ...draft, type, targetText: getDefaultTargetText(draft.sport, type) })}
      />
      <TargetField draft={draft} onChangeText={(targetText) => onChange({ ...draft, targetText })} />
      <DatesField draft={draft} onChange={(changes) => onChange({ ...draft, ...changes })} />
    </>
  );
}

/** Returns the label of the disabled submit button, or undefined if the draft is valid. */
function findProblem(draft: ChallengeDraft): string | undefined {
  if (parseTarget(draft).error) return draft.type === 'bestTime' ? 'Check the distance' : 'Check the goal';
  return findDateError(draft, getCalendarDate(new Date(), draft.timeZone)) && 'Check the dates';
}
