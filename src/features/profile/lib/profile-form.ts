import { z } from 'zod/v3';

import { ApiError } from '@/src/api/api-error';
import type { Profile } from '@/src/features/profile/stores/profile-store';
import { formatBusinessNumber, isValidBusinessNumber } from '@/src/shared/lib/business-number';
import { removeSeparators } from '@/src/shared/lib/number-separators';
import { countCodePoints } from '@/src/shared/lib/text';

import { formatPhone, parsePhone } from './phone';
import { isValidTaxRef } from './tax-ref';

const MAX_NAME_LENGTH = 100;
const MAX_ADDRESS_LENGTH = 300;

function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength);
}

/** A blank value is valid: it clears the field on the server. */
function createNumberSchema(isValid: (digits: string) => boolean): z.ZodType<string> {
  return z
    .string()
    .transform(removeSeparators)
    .refine((digits) => digits === '' || isValid(digits));
}

/** Its output is the body of PATCH /me. */
export const profileFormSchema = z.object({
  fullName: createTextSchema(MAX_NAME_LENGTH).pipe(z.string().min(1)),
  phone: createNumberSchema((digits) => parsePhone(digits) !== null).transform(
    (digits) => parsePhone(digits) ?? digits,
  ),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  // The app never has the saved number, so null stands for it and is left out of the body.
  taxRef: createNumberSchema(isValidTaxRef)
    .nullable()
    .transform((digits) => digits ?? undefined),
  businessNumber: createNumberSchema(isValidBusinessNumber),
});

export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileFormOutput = z.output<typeof profileFormSchema>;
export type ProfileFieldName = keyof ProfileFormValues;

export function toProfileFormValues(profile: Profile): ProfileFormValues {
  return {
    fullName: profile.fullName,
    phone: formatPhone(profile.phone ?? ''),
    address: profile.address ?? '',
    taxRef: profile.maskedTaxRef === null ? '' : null,
    businessNumber: formatBusinessNumber(profile.businessNumber ?? ''),
  };
}

/** Returns the fields that the server refused, in the order of the form. */
export function listRejectedFields(error: unknown): ProfileFieldName[] {
  if (!(error instanceof ApiError)) return [];
  const fieldNames = Object.keys(profileFormSchema.shape) as ProfileFieldName[];
  return fieldNames.filter((name) => error.fieldErrors.some(({ field }) => field === name));
}
