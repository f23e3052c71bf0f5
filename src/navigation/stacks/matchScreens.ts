import { MatchDetailScreen } from '../../screens/Matches/MatchDetailScreen';
import { MatchEditScreen } from '../../screens/Matches/MatchEditScreen';
import { MatchFormScreen } from '../../screens/Matches/MatchFormScreen';
import { MatchHistoryScreen } from '../../screens/Matches/MatchHistoryScreen';
import { PublicMatchListScreen } from '../../screens/Matches/PublicMatchListScreen';
import { ScoreEntryScreen } from '../../screens/Matches/ScoreEntryScreen';
import { FORM_OPTIONS, type ScreenDefinitions } from './ScreenDefinitions';

export const matchScreens: ScreenDefinitions = {
  MatchDetail: { component: MatchDetailScreen, path: 'matches/:matchId' },
  MatchForm: { component: MatchFormScreen, options: FORM_OPTIONS },
  MatchEdit: { component: MatchEditScreen, options: FORM_OPTIONS },
  ScoreEntry: { component: ScoreEntryScreen, path: 'matches/:matchId/score', options: FORM_OPTIONS },
  PublicMatchList: { component: PublicMatchListScreen, path: 'public-matches' },
  MatchHistory: { component: MatchHistoryScreen, path: 'athletes/:userId/matches' },
};
