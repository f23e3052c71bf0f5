import type { PropsWithChildren } from 'react';
import { Button, Column, FormError, Header, Screen, ScrollContent } from '../../../components/ui';
import { spacing } from '../../../theme';

interface ConsoleFormProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  request: { isPending: boolean; error: Error | null };
  onSubmit: () => void;
}

/** The frame of a console form. A failed request shows above the pinned button, so it is always in view. */
export function ConsoleForm({ title, submitLabel, request, onSubmit, children }: ConsoleFormProps) {
  return (
    <Screen
      header={<Header title={title} isModal />}
      footer={
        <Column flex={1} gap={spacing.md}>
          <FormError error={request.error} />
          <Button label={submitLabel} isLoading={request.isPending} onPress={() => onSubmit()} />
        </Column>
      }
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
