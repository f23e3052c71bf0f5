import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

/**
 * Returns a function that is true from when the screen gains focus until it loses it.
 *
 * Unlike `useIsFocused`, losing focus renders nothing, so the previous screen does not delay the next one.
 * Regaining focus renders the screen with a new function, and the earlier one stays false.
 */
export function useFocusCheck(): () => boolean {
  const navigation = useNavigation();
  const [focusPeriod, setFocusPeriod] = useState(() => ({ hasEnded: !navigation.isFocused() }));

  useEffect(
    () => navigation.addListener('blur', () => void (focusPeriod.hasEnded = true)),
    [navigation, focusPeriod],
  );
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (focusPeriod.hasEnded) setFocusPeriod({ hasEnded: false });
      }),
    [navigation, focusPeriod],
  );

  return useCallback(() => !focusPeriod.hasEnded, [focusPeriod]);
}
