import type { Schemas } from '@/src/api/types';

import type { FakeServer } from './fake-server';
import { TEST_USER } from './fixtures';

/** Makes GET and PATCH /me share one profile. Returns the function that reads it. */
export function setProfileRoutes(
  server: FakeServer,
  overrides: Partial<Schemas['UserResponse']> = {},
) {
  let profile = { ...TEST_USER, ...overrides };

  server.setHandler('get', '/me', () => ({ ...profile }));
  server.setHandler('patch', '/me', ({ body: { taxRef, ...changes } }) => {
    profile = { ...profile, ...changes };
    if (taxRef !== undefined) profile.maskedTaxRef = taxRef ? `*** *** ${taxRef.slice(-3)}` : null;
    return { ...profile };
  });

  return () => profile;
}
