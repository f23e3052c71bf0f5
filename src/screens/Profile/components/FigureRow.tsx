import { Row, Stat } from '../../../components/ui';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { spacing } from '../../../theme';
import type { Figure } from '../statisticsFormat';

export function FigureRow({ figures }: { figures: Figure[] }) {
  const variant = useIsNarrowWindow() ? 'cardTitleSmall' : 'cardTitle';
  return (
    <Row justify="space-between" gap={spacing.sm} isWrapping>
      {figures.map((figure, index) => (
        <Stat
          key={index}
          {...figure}
          variant={variant}
          align={index === figures.length - 1 ? 'right' : 'left'}
        />
      ))}
    </Row>
  );
}
