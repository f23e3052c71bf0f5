import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens an athlete's profile on top of the current screen. */
export function useOpenAthlete(): (userId: string) => void {
  const navigation = useNavigation();
  return (userId) => navigation.dispatch(StackActions.push('AthleteProfile', { userId }));
}
