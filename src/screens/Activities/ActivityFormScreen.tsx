import { zodResolver } from '@hookform/resolvers/zod';
import { ACTIVITY_SPORTS, LIMITS, SPORT_CATALOGUE, VISIBILITIES } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { VisibilityPicker } from '../../components/profile/VisibilityPicker';
import {
  Button,
  CardsSkeleton,
  Field,
  FormError,
  FormField,
  Header,
  QueryView,
  Screen,
  ScrollContent,
  SegmentedControl,
} from '../../components/ui';
import { useActivity, useUpdateActivity } from '../../hooks/useActivities';
import { useToast } from '../../hooks/useAppContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { Activity } from '../../models/activity.model';
import type { ScreenProps } from '../../routes';
import { createTextField } from '../../utils/formSchemas';

const SPORT_OPTIONS = ACTIVITY_SPORTS.map((value) => ({ value, label: SPORT_CATALOGUE[value].label }));
const header = <Header title="Edit activity" isModal />;

const schema = z.object({
  title: createTextField(LIMITS.titleLength).min(1, 'Give it a title.'),
  notes: createTextField(LIMITS.longTextLength),
  sport: z.enum(ACTIVITY_SPORTS),
  visibility: z.enum(VISIBILITIES),
});

export function ActivityFormScreen({ route }: ScreenProps<'ActivityForm'>) {
  const activity = useActivity(route.params.activityId);
  if (activity.data) return <ActivityForm activity={activity.data} />;
  return (
    <Screen header={header}>
      <ScrollContent>
        <QueryView query={activity} skeleton={<CardsSkeleton heights={[52, 44, 220, 96]} />}>
          {() => null}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function ActivityForm({ activity }: { activity: Activity }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const update = useUpdateActivity(activity.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      title: activity.title,
      notes: activity.notes ?? '',
      sport: activity.sport,
      visibility: activity.visibility,
    },
  });
  const { field: sport } = useController({ control, name: 'sport' });
  const { field: visibility } = useController({ control, name: 'visibility' });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((changes) =>
    update.mutate(changes, {
      onSuccess: () => {
        allowLeaving();
        navigation.goBack();
        showToast({ message: 'Changes saved', tone: 'success' });
      },
    }),
  );

  return (
    <Screen
      header={header}
      footer={<Button label="Save changes" flex={1} isLoading={update.isPending} onPress={submitForm} />}
    >
      <ScrollContent>
        <FormError error={update.error} onRetry={submitForm} />
        <FormField control={control} name="title" label="Title" returnKeyType="done" />
        <FormField
          control={control}
          name="notes"
          label="Notes"
          placeholder="How did it go? Only you see this."
          multiline
        />
        <Field label="Sport">
          <SegmentedControl options={SPORT_OPTIONS} value={sport.value} onChange={sport.onChange} />
        </Field>
        <Field label="Who can see it">
          <VisibilityPicker value={visibility.value} onChange={visibility.onChange} />
        </Field>
      </ScrollContent>
    </Screen>
  );
}
