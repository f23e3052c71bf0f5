import { OpponentCandidate } from './opponent-candidate.entity';
import { OpponentSkip } from './opponent-skip.entity';
import { PlayingProfile } from './playing-profile.entity';

export const opponentEntities = [OpponentCandidate, OpponentSkip, PlayingProfile];
