import { ChallengeCodeScreen } from '../../screens/Challenges/ChallengeCodeScreen';
import { ChallengeDetailScreen } from '../../screens/Challenges/ChallengeDetailScreen';
import { ChallengeEditScreen } from '../../screens/Challenges/ChallengeEditScreen';
import { ChallengeFormScreen, ChallengeRepeatScreen } from '../../screens/Challenges/ChallengeFormScreen';
import { ChallengeInviteScreen } from '../../screens/Challenges/ChallengeInviteScreen';
import { ChallengeListScreen } from '../../screens/Challenges/ChallengeListScreen';
import { ChallengeMembersScreen } from '../../screens/Challenges/ChallengeMembersScreen';
import { ChallengeResultScreen } from '../../screens/Challenges/ChallengeResultScreen';
import { ChallengeSearchScreen } from '../../screens/Challenges/ChallengeSearchScreen';
import { FORM_OPTIONS, type ScreenDefinitions } from './ScreenDefinitions';

export const challengeScreens: ScreenDefinitions = {
  ChallengeDetail: { component: ChallengeDetailScreen, path: 'challenges/:challengeId' },
  ChallengeForm: { component: ChallengeFormScreen, options: FORM_OPTIONS },
  ChallengeEdit: { component: ChallengeEditScreen, options: FORM_OPTIONS },
  ChallengeRepeat: { component: ChallengeRepeatScreen, options: FORM_OPTIONS },
  ChallengeInvite: { component: ChallengeInviteScreen, options: FORM_OPTIONS },
  ChallengeMembers: { component: ChallengeMembersScreen },
  ChallengeResult: { component: ChallengeResultScreen, path: 'challenges/:challengeId/result' },
  ChallengeCode: { component: ChallengeCodeScreen, path: 'c/:inviteCode', options: FORM_OPTIONS },
  ChallengeList: { component: ChallengeListScreen },
  ChallengeSearch: { component: ChallengeSearchScreen },
};
