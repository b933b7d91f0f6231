import {
    findFocusedRoute,
    getPathFromState,
    getStateFromPath,
    type LinkingOptions,
    type NavigationState,
    type PartialState,
    type PathConfigMap,
} from '@react-navigation/native';
import { APP_PATH } from '@study-timer-friends/rules';
import { Platform } from 'react-native';

export type Routes = PartialState<NavigationState>['routes'];

/** What an address names. Its params are as the user typed them. */
export interface Destination {
    name: string;
    params?: Record<string, string>;
}

// No address of ours needs escaping, and a broken escape would throw.
const PLAIN_PATH = /^[\w/-]*$/;

const withoutQuery = (address: string) => address.replace(/\?.*/, '');

/**
 * An address holds only what its pattern names. `routesFor` gives the whole
 * stack for one, so that there is a way back; its destination is null if mistyped.
 */
export function linkingFor<Params extends object>(
    screens: PathConfigMap<Params>,
    routesFor: (destination: Destination | null, path: string) => Routes
): LinkingOptions<Params> {
    const config = { path: APP_PATH, screens };
    return {
        // A phone has no address bar, and takes its invites from the store.
        enabled: Platform.OS === 'web',
        prefixes: [],
        config,
        getPathFromState: (state) =>
            withoutQuery(getPathFromState(state, config)),
        getStateFromPath(address) {
            const path = withoutQuery(address);
            const state =
                PLAIN_PATH.test(path) && getStateFromPath(path, config);
            const destination =
                state && (findFocusedRoute(state) as Destination);
            const routes = routesFor(destination || null, path);
            return { routes, index: routes.length - 1 };
        },
    };
}
