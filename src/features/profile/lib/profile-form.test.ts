import vectorsByField from '@/server/tests/users/profile-vectors.json';
import { TEST_USER } from '@/test/fixtures';

import { profileFormSchema, toProfileFormValues, type ProfileFieldName } from './profile-form';

describe.each(Object.entries(vectorsByField))("the server's vectors for %s", (name, vectors) => {
  const fieldSchema = profileFormSchema.shape[name as ProfileFieldName];

  it.each(vectors.filter(({ expected }) => expected !== null))(
    'accepts $input',
    ({ input, expected }) => {
      expect(fieldSchema.parse(input)).toBe(expected);
    },
  );

  it.each(vectors.filter(({ expected }) => expected === null))('rejects $input', ({ input }) => {
    expect(fieldSchema.safeParse(input).success).toBe(false);
  });
});

it.each(['phone', 'address', 'taxRef', 'businessNumber'] as const)('accepts a blank %s', (name) => {
  expect(profileFormSchema.shape[name].parse('  ')).toBe('');
});

it.each([
  ['+61491570156', '0491 570 156'],
  ['+61255501234', '(02) 5550 1234'],
  ['+611300975707', '1300 975 707'],
  ['+442079460958', '+44 20 7946 0958'],
])('shows the saved phone %s as %s', (phone, expectedText) => {
  expect(toProfileFormValues({ ...TEST_USER, phone }).phone).toBe(expectedText);
});
