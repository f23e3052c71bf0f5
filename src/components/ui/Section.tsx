import type { PropsWithChildren } from 'react';
import { colors, heights, spacing } from '../../theme';
import { FieldMessage } from './FieldMessage';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row justify="space-between" gap={spacing.md}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={{
            minHeight: heights.touchTarget,
            minWidth: heights.touchTarget,
            marginVertical: -11,
            justifyContent: 'center',
            alignItems: 'flex-end',
          }}
        >
          <Text variant="secondaryStrong" color={colors.accent}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

export function Section({ children, ...headerProps }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <Column gap={spacing.md}>
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

/** A form control, or a group of settings, under a small upper-case label. */
export function Field({ label, error, children }: PropsWithChildren<{ label: string; error?: string }>) {
  return (
    <Column gap={spacing.sm}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldMessage error={error} />
    </Column>
  );
}
