import { colors, spacing } from '../../theme';
import { Row, Text } from '../ui';

interface CardHeadingProps {
  title: string;
  detail?: string;
  isDetailActive?: boolean;
}

export function CardHeading({ title, detail, isDetailActive }: CardHeadingProps) {
  return (
    <Row justify="space-between" gap={spacing.sm}>
      <Text variant="bodyStrong" role="heading" style={{ flexShrink: 0 }}>
        {title}
      </Text>
      {detail ? (
        <Text
          variant={isDetailActive ? 'secondaryStrong' : 'secondary'}
          color={isDetailActive ? colors.accent : undefined}
          numberOfLines={1}
        >
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}
