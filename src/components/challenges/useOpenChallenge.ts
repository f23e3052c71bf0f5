import { StackActions, useNavigation } from '@react-navigation/native';

export function useOpenChallenge() {
  const navigation = useNavigation();
  return (challengeId: string) => navigation.dispatch(StackActions.push('ChallengeDetail', { challengeId }));
}
