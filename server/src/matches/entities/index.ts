import { MatchParticipant } from './match-participant.entity';
import { MatchRemoval } from './match-removal.entity';
import { Match } from './match.entity';

export const matchEntities = [Match, MatchParticipant, MatchRemoval];
