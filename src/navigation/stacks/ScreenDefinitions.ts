import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { RootRoutes, ScreenProps } from '../../routes';

export type ScreenDefinitions = {
  [Name in keyof RootRoutes]?: {
    component: ComponentType<ScreenProps<Name>>;
    /** The deep link pattern, such as `challenges/:challengeId`. */
    path?: string;
    options?: NativeStackNavigationOptions;
  };
};

/** A form slides up but stays in the stack, so that sheets and toasts draw above it on iOS. */
export const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
