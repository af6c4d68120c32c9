import * as z from 'zod/mini';

export const CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z.pipe(
    z.string().check(z.normalize('NFKC'), z.trim(), z.toLowerCase()),
    z.email({ pattern: z.regexes.unicodeEmail }),
  ),
});

/** Extracts the code from typed or pasted text such as "482 913" or "Your code is 482913". */
export function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}
