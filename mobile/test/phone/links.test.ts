// Every address that people may have kept opens its screen, and is what that screen shows as its own.
import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { linking } from '../../app/navigators/linking';

const id = 'k3-X_9';

it.each([
  ['/', 'Discover', undefined],
  ['/mine', 'Upcoming', undefined],
  ['/mine/past', 'Past', undefined],
  ['/inbox', 'Inbox', undefined],
  ['/profile', 'Profile', undefined],
  [`/activity/${id}`, 'Activity', { id }],
  [`/activity/${id}/review`, 'Review', { id }],
  ['/host/new', 'NewActivity', undefined],
  [`/host/${id}`, 'EditActivity', { id }],
  [`/user/${id}`, 'User', { id }],
  ['/profile-edit', 'ProfileEdit', undefined],
  ['/settings', 'Settings', undefined],
  ['/settings/about', 'About', undefined],
  ['/settings/blocked', 'Blocked', undefined],
])('%s opens %s, with the tabs at the foot of the stack', (path, name, params) => {
  for (const written of [path, `${path}/`]) {
    const state = getStateFromPath(written, linking.config)!;
    const route = findFocusedRoute(state)!;
    expect([state.routes[0]!.name, route.name, route.params]).toEqual(['Tabs', name, params]);
    expect(getPathFromState(state, linking.config)).toBe(path);
  }
});

it.each(['/nowhere', '/activity', `/activity/${id}/nothing`, '/mine/future'])(
  '%s is not found',
  (path) => {
    const { routes } = getStateFromPath(path, linking.config)!;
    expect(routes.map(({ name }) => name)).toEqual(['Tabs', 'NotFound']);
  },
);
