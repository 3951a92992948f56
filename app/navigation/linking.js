import { launchLink } from '../../utils/launchLink';
import { SERVER_URL } from '../../utils/serverUrl';
import { communityScreens, personalScreens } from './screens';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: ['ccn://', SERVER_URL],
  getInitialURL: launchLink,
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
