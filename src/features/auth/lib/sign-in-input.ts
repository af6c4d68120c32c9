import { z } from 'zod/v3';

export const CODE_LENGTH = 6;

// Only the shape is checked here, because zod's email rule refuses addresses in other scripts.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+\.[^\s@]+$/;

export const emailFormSchema = z.object({
  email: z
    .string()
    .transform((text) => text.normalize('NFKC').trim().toLowerCase())
    .refine((email) => EMAIL_PATTERN.test(email)),
});

/** Extracts the code from typed or pasted text such as "482 913" or "Your code is 482913". */
export function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}
