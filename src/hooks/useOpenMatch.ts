import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens a match on top of the current screen. */
export function useOpenMatch(): (matchId: string) => void {
  const navigation = useNavigation();
  return (matchId) => navigation.dispatch(StackActions.push('MatchDetail', { matchId }));
}
