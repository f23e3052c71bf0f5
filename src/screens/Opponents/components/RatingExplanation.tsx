import { LEVEL_RATINGS } from '@outdo/domain';
import { ListCard, ListRow, Section } from '../../../components/ui';

export function RatingExplanation() {
  const { beginner, intermediate, advanced } = LEVEL_RATINGS;
  return (
    <Section title="How the rating works">
      <ListCard>
        <ListRow
          icon="git-compare-outline"
          title="It finds you even games"
          subtitle={`It starts from your level: ${beginner}, ${intermediate} or ${advanced}. The season ranking is separate.`}
        />
        <ListRow
          icon="trending-up-outline"
          title="Surprises move it most"
          subtitle="Beat someone stronger and it jumps. Only confirmed competitive matches count, and a team counts as its average."
        />
        <ListRow
          icon="hourglass-outline"
          title="Provisional at first"
          subtitle="It swings widely for your first 15 or so even matches, then it settles."
        />
      </ListCard>
    </Section>
  );
}
