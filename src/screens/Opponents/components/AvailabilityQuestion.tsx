import { useState } from 'react';
import { Button, Column, Row, ScrollContent, Text } from '../../../components/ui';
import { useUpdatePlayingProfile } from '../../../hooks/useAvailability';
import type { ApiSchemas } from '../../../services/api.types';
import { spacing } from '../../../theme';
import { AvailabilityGrid } from './AvailabilityGrid';
import { OpenToPlayCard } from './OpenToPlayCard';

/** Shown on the first visit. Skipping saves an empty availability, so it is asked once. */
export function AvailabilityQuestion({ profile }: { profile: ApiSchemas['PlayingProfile'] }) {
  const [availabilityMask, setAvailabilityMask] = useState(0);
  const [isOpenToPlay, setIsOpenToPlay] = useState<boolean>();
  const { mutate, isPending, variables } = useUpdatePlayingProfile();
  const isSkipping = variables?.availabilityMask === 0;

  return (
    <>
      <ScrollContent gap={spacing.md}>
        <Column>
          <Text variant="cardTitle" role="heading">
            When can you play?
          </Text>
          <Text variant="secondary">Athletes with the same free times come first.</Text>
        </Column>
        <AvailabilityGrid value={availabilityMask} onChange={setAvailabilityMask} />
        <OpenToPlayCard value={isOpenToPlay ?? profile.isOpenToPlay} onChange={setIsOpenToPlay} />
      </ScrollContent>
      <Row
        gap={10}
        style={{ paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xl }}
      >
        <Button
          flex={1}
          label="Not now"
          variant="secondary"
          isLoading={isPending && isSkipping}
          onPress={() => mutate({ availabilityMask: 0, isOpenToPlay })}
        />
        <Button
          flex={2}
          label={availabilityMask === 0 ? 'Pick a time' : 'Find opponents'}
          isDisabled={availabilityMask === 0}
          isLoading={isPending && !isSkipping}
          onPress={() => mutate({ availabilityMask, isOpenToPlay })}
        />
      </Row>
    </>
  );
}
