import { redirectSystemPath } from './system-links';

it('opens the first screen when a share launches the app', () => {
  expect(redirectSystemPath({ path: 'paperbark://expo-sharing', initial: true })).toBe('/');
});

it('keeps the current screen when a share reaches the running app', () => {
  expect(redirectSystemPath({ path: 'paperbark://expo-sharing', initial: false })).toBeNull();
});

it('passes an invitation link to the router', () => {
  const path = 'paperbark://invitations/7';

  expect(redirectSystemPath({ path, initial: true })).toBe(path);
});
