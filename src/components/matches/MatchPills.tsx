import { formatCount, type MatchMode } from '@outdo/domain';
import { colors } from '../../theme';
import { MODE_LABELS } from '../../utils/matchText';
import { Pill } from '../ui';

export function ModePill({ mode }: { mode: MatchMode }) {
  return (
    <Pill label={MODE_LABELS[mode]} color={mode === 'competitive' ? colors.warning : colors.textSecondary} />
  );
}

export function VacancyPill({ vacancyCount }: { vacancyCount: number }) {
  return <Pill label={`${formatCount(vacancyCount, 'spot')} left`} color={colors.success} />;
}
