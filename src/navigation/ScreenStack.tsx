import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, Ref } from 'react';
import type { RootRoutes } from '../routes';
import { colors } from '../theme';
import type { ScreenDefinitions } from './stacks/ScreenDefinitions';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
  },
};

interface ScreenStackProps {
  /** The first is the initial screen. */
  screens: ScreenDefinitions;
  initialState?: InitialState;
  navigationRef?: Ref<NavigationContainerRef<RootRoutes>>;
  onReady?: () => void;
}

/** A navigation container with one stack. */
export function ScreenStack({ screens, navigationRef, ...containerProps }: ScreenStackProps) {
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      {...containerProps}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, { component, options }]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
          ))}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
