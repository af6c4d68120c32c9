import { z } from 'zod/v3';

import { DOCUMENT_CATEGORIES } from '@/src/shared/lib/document-categories';
import { createId } from '@/src/shared/lib/id';

export const MAX_PAGE_COUNT = 20;
export const MAX_BATCH_SIZE = 50;
export const FIELD_NAMES = [
  'supplier',
  'docDate',
  'total',
  'gstAmount',
  'supplierBusinessNumber',
  'note',
] as const;

const firmSchema = z.object({ id: z.string(), name: z.string() });
const requestSchema = z.object({ id: z.string(), title: z.string() });

/** Each edge is a fraction of the image's width or height. */
const rectSchema = z.object({
  left: z.number(),
  top: z.number(),
  right: z.number(),
  bottom: z.number(),
});

/** `rect` refers to the page after its clockwise rotation. */
const cropSchema = z.object({
  rotationDegrees: z.union([z.literal(0), z.literal(90), z.literal(180), z.literal(270)]),
  rect: rectSchema,
});

const imagePageSchema = z.object({
  kind: z.literal('image'),
  id: z.string(),
  path: z.string(),
  sha256: z.string(),
  /** The picked file, kept so that a crop has its full resolution. It is never sent. */
  sourcePath: z.string(),
  sourceSize: z.object({ width: z.number(), height: z.number() }),
  /** The part of the source that this page shows. A tall source has several pages. */
  sourceRect: rectSchema,
  uncroppedPath: z.string(),
  crop: cropSchema,
  /** While `isTextRead` is false, these are the segments from before the latest crop. */
  textSegments: z.array(z.string()),
  isTextRead: z.boolean(),
});

/** An image that is persisted and has not been rendered yet. */
const pendingPageSchema = z.object({
  kind: z.literal('pending'),
  id: z.string(),
  sourcePath: z.string(),
  fileName: z.string().nullable(),
  attemptCount: z.number(),
  /** The page that this one retakes. It returns if this image is refused. */
  replacedPage: imagePageSchema.optional(),
});

const pdfPageSchema = z.object({
  kind: z.literal('pdf'),
  id: z.string(),
  path: z.string(),
  sha256: z.string(),
});

export const draftSchema = z.object({
  /** Becomes the document's id, so sending a draft twice gives one document. */
  id: z.string(),
  sequence: z.number(),
  captureDate: z.string(),
  firm: firmSchema,
  request: requestSchema.nullable(),
  category: z.enum(DOCUMENT_CATEGORIES),
  currency: z.string(),
  fileName: z.string().nullable(),
  pages: z.array(z.discriminatedUnion('kind', [pendingPageSchema, imagePageSchema, pdfPageSchema])),
  /** Has an entry only for a field that the user edited. */
  typedValues: z.record(z.enum(FIELD_NAMES), z.string()),
  /** Set from Send until the upload queue has the document. */
  isSubmitted: z.boolean(),
});

/** Where picked files go: into new drafts, or into the draft `draftId`. */
export const captureTargetSchema = z.object({
  firm: firmSchema,
  request: requestSchema.nullable(),
  draftId: z.string().optional(),
  replacedPageId: z.string().optional(),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftFirm = Draft['firm'];
export type DraftRequest = z.infer<typeof requestSchema>;
export type DraftPage = Draft['pages'][number];
export type PendingPage = z.infer<typeof pendingPageSchema>;
export type ImagePage = z.infer<typeof imagePageSchema>;
export type Rect = z.infer<typeof rectSchema>;
export type Crop = z.infer<typeof cropSchema>;
export type CaptureTarget = z.infer<typeof captureTargetSchema>;
export type FieldName = (typeof FIELD_NAMES)[number];

/** A batch is all the drafts for one firm. A single receipt is a batch of one. */
export function selectBatch(drafts: Draft[], firmId: string): Draft[] {
  return drafts.filter((draft) => draft.firm.id === firmId);
}

export function getMimeType({ pages }: Draft): 'application/pdf' | 'image/jpeg' {
  return pages[0]?.kind === 'pdf' ? 'application/pdf' : 'image/jpeg';
}

export function listFilePaths(pages: DraftPage[]): string[] {
  return pages.flatMap((page) => {
    if (page.kind === 'pending') {
      return [page.sourcePath, ...listFilePaths(page.replacedPage ? [page.replacedPage] : [])];
    }
    return page.kind === 'pdf' ? [page.path] : [page.path, page.sourcePath, page.uncroppedPath];
  });
}

export function isPendingPage(page: DraftPage): page is PendingPage {
  return page.kind === 'pending';
}

export function isUnreadPage(page: DraftPage): page is ImagePage & { isTextRead: false } {
  return page.kind === 'image' && !page.isTextRead;
}

export function findPage<Page extends DraftPage>(
  drafts: Draft[],
  isMatch: (page: DraftPage) => page is Page,
): { draftId: string; page: Page } | undefined {
  for (const draft of drafts) {
    const page = draft.pages.find(isMatch);
    if (page) return { draftId: draft.id, page };
  }
  return undefined;
}

/** The new firm has other requests, and each pending page starts again as a new page. */
export function assignFirm(draft: Draft, { id, name }: DraftFirm): Draft {
  const pages = draft.pages.map((page) =>
    isPendingPage(page) ? { ...page, id: createId(), attemptCount: 0 } : page,
  );
  return { ...draft, firm: { id, name }, request: null, pages };
}

export function movePage(pages: DraftPage[], pageId: string, targetIndex: number): DraftPage[] {
  const reorderedPages = pages.filter(({ id }) => id !== pageId);
  reorderedPages.splice(targetIndex, 0, ...pages.filter(({ id }) => id === pageId));
  return reorderedPages;
}
