import { classifyLine } from './line-kinds';

const HEADING_PHRASE = /(?:bill(?:ed)?|invoiced?|sold|ship|deliver|issued) to\b/.source;
// A single word needs a colon or its own line, to differ from "Customer copy".
const HEADING_WORD = /(?:to|customer|client|attn|attention)(?: name| details)? ?(?::|$)/.source;
const CUSTOMER_HEADING = new RegExp(`^(?:${HEADING_PHRASE}|${HEADING_WORD})\\W*`, 'i');
/** A street, a locality and a business number. */
const MAX_CONTACT_LINE_COUNT = 3;

/** Removes each "Bill to" heading with the name and contact lines under it. */
export function removeCustomerDetails(lines: string[]): string[] {
  let endIndex = 0;
  return lines.filter((line, index) => {
    const heading = CUSTOMER_HEADING.exec(line)?.[0];
    if (heading !== undefined) {
      const contactIndex = index + (heading === line ? 2 : 1);
      const following = lines.slice(contactIndex, contactIndex + MAX_CONTACT_LINE_COUNT);
      const otherIndex = following.findIndex(
        (text) => !['address', 'contact'].includes(classifyLine(text)),
      );
      endIndex = contactIndex + (otherIndex === -1 ? following.length : otherIndex);
    }
    return index >= endIndex;
  });
}
