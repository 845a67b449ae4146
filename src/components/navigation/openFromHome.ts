import { CommonActions } from '@react-navigation/native';

import type { AppNavigation, Route } from './routes';

/** Makes the stack Home and `route`, so that Back cannot return into a finished flow. */
export function openFromHome(navigation: Pick<AppNavigation, 'dispatch'>, route: Route): void {
  navigation.dispatch((state) => {
    // Reusing the key keeps Home mounted.
    const homeRoute = { name: 'Home', key: state.routes[0]?.key };
    return CommonActions.reset({ index: 1, routes: [homeRoute, route] });
  });
}
