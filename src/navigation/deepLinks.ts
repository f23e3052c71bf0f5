import { getStateFromPath, type NavigationAction, StackActions } from '@react-navigation/native';
import { mainScreens } from './stacks/mainScreens';

const TAB_PATHS = {
  Feed: 'feed',
  Discover: 'discover/:section?',
  Compete: 'compete/:section?',
  Profile: 'profile',
};

const STACK_PATHS = Object.fromEntries(
  Object.entries(mainScreens).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
);

/** Returns the action that opens a deep link path, or undefined if no screen has that path. */
export function createLinkAction(path: string): NavigationAction | undefined {
  const route = getStateFromPath(path, { screens: { ...TAB_PATHS, ...STACK_PATHS } })?.routes[0];
  if (!route) return undefined;
  return route.name in TAB_PATHS
    ? StackActions.popTo('Tabs', { screen: route.name, params: route.params })
    : StackActions.push(route.name, route.params);
}
