import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { Sheet } from './Sheet';

function renderOpenSheet() {
  const onClose = jest.fn();
  render(<Sheet title="Filters" isOpen onClose={onClose} />);
  const { onDismiss } = screen.UNSAFE_getByType(BottomSheetModal).props as { onDismiss: () => void };
  return { onClose, onDismiss };
}

it('dismisses the keyboard when it opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderOpenSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('calls onClose when the athlete drags it down', () => {
  const { onClose, onDismiss } = renderOpenSheet();

  onDismiss();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('does not call onClose when the exit animation of a closed sheet ends', () => {
  const { onClose, onDismiss } = renderOpenSheet();
  screen.rerender(<Sheet title="Filters" isOpen={false} onClose={onClose} />);

  onDismiss();

  expect(onClose).not.toHaveBeenCalled();
});

it('calls onClose when another screen opens', () => {
  type Routes = { First: undefined; Second: undefined };
  const Stack = createNativeStackNavigator<Routes>();
  const navigationRef = createNavigationContainerRef<Routes>();
  const onClose = jest.fn();
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="First">{() => <Sheet title="Filters" isOpen onClose={onClose} />}</Stack.Screen>
        <Stack.Screen name="Second">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  act(() => navigationRef.navigate('Second'));

  expect(onClose).toHaveBeenCalledTimes(1);
});
