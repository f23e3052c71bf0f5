import type { PropsWithChildren } from 'react';
import { Button, Column, FormError, Header, Screen, ScrollContent, Text } from '../../../components/ui';
import { colors, spacing } from '../../../theme';

export const CODE_INPUT = {
  label: 'Code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
  placeholder: '000000',
  style: { fontSize: 24, letterSpacing: 8 },
} as const;

interface AuthFormProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  submitLabel: string;
  request: { isPending: boolean; error: Error | null };
  onSubmit: () => void;
}

export function AuthForm({ title, subtitle, submitLabel, request, onSubmit, children }: AuthFormProps) {
  return (
    <Screen
      coverSport="run"
      header={<Header />}
      footer={
        <Button flex={1} label={submitLabel} isLoading={request.isPending} onPress={() => onSubmit()} />
      }
    >
      <ScrollContent>
        <Column gap={spacing.xs} style={{ marginVertical: spacing.md }}>
          <Text variant="hero" role="heading">
            {title}
          </Text>
          <Text color={colors.textSecondary}>{subtitle}</Text>
        </Column>
        <FormError error={request.error} onRetry={onSubmit} />
        {children}
      </ScrollContent>
    </Screen>
  );
}
