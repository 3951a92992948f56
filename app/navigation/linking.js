import { getStateFromPath } from '@react-navigation/native';
import { launchLink } from '../../utils/launchLink';
import { SERVER_URL } from '../../utils/serverUrl';
import { communityScreens, personalScreens } from './screens';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** A screen opened by its address lies over its own `tab`, so that is where Back leads. */
function stateOverOwnTab(path, options) {
  const state = getStateFromPath(path.split('#')[0], options);
  const [tabs, opened] = state?.routes.at(-1).state?.routes ?? [];
  const tab = communityScreens.find(({ name }) => name === opened?.name)?.tab;
  if (tab) tabs.state = { routes: [{ name: tab }] };
  return state;
}

export const linking = {
  prefixes: ['ccn://', SERVER_URL],
  getInitialURL: launchLink,
  getStateFromPath: stateOverOwnTab,
  config: {
    initialRouteName: 'Communities',
    screens: {
      ...pathsOf(personalScreens),
      Community: {
        path: 'c/:communityId',
        initialRouteName: 'Tabs',
        screens: {
          Tabs: { screens: { Home: '', Chat: 'chat', Contact: 'contact', Files: 'files', More: 'more' } },
          ...pathsOf(communityScreens),
        },
      },
      NotFound: '*',
    },
  },
};
