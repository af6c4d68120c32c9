import type { Schemas } from '@/src/api/types';

export const TEST_USER: Schemas['UserResponse'] = {
  id: 'user-1',
  email: 'sam@example.com',
  fullName: 'Sam Taylor',
  phone: null,
  address: null,
  businessNumber: null,
  maskedTaxRef: null,
  locale: 'en-AU',
  notificationsEnabled: true,
  createdAt: '2026-07-01T00:00:00Z',
};

export const HARBOUR_FIRM = { id: 'firm-harbour', name: 'Harbour Accounting', logoUrl: null };
export const RIDGELINE_FIRM = { id: 'firm-ridgeline', name: 'Ridgeline Tax', logoUrl: null };

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function createMembership(firm = HARBOUR_FIRM): Schemas['MembershipResponse'] {
  return {
    id: `membership-${firm.id}`,
    firmId: firm.id,
    firm,
    userId: TEST_USER.id,
    status: 'active',
    joinedAt: '2026-07-01T00:00:00Z',
    unreadMessageCount: 0,
  };
}

export function createInvitation(
  overrides: Partial<Schemas['InvitationResponse']> = {},
): Schemas['InvitationResponse'] {
  return {
    id: 'invitation-1',
    firmId: RIDGELINE_FIRM.id,
    firm: RIDGELINE_FIRM,
    email: TEST_USER.email,
    status: 'pending',
    sentAt: '2027-01-06T12:00:00',
    expiresAt: '2027-02-05T12:00:00',
    ...overrides,
  };
}

export function createDocumentRequest(
  overrides: Partial<Schemas['DocumentRequestResponse']> = {},
): Schemas['DocumentRequestResponse'] {
  return {
    id: 'request-1',
    firmId: HARBOUR_FIRM.id,
    userId: TEST_USER.id,
    title: 'Fuel receipts',
    note: null,
    dueDate: null,
    status: 'open',
    documentCount: 0,
    createdAt: '2026-12-18T12:00:00',
    fulfilledAt: null,
    ...overrides,
  };
}

export function createDocument(
  overrides: Partial<Schemas['DocumentDetailResponse']> = {},
): Schemas['DocumentDetailResponse'] {
  return {
    id: 'document-1',
    firmId: HARBOUR_FIRM.id,
    userId: TEST_USER.id,
    category: 'receipt',
    mimeType: 'image/jpeg',
    fileName: null,
    supplier: 'Coastal Fuel',
    supplierBusinessNumber: null,
    docDate: '2027-01-07',
    total: '92.15',
    gstAmount: null,
    currency: 'AUD',
    note: null,
    ocrText: null,
    requestId: null,
    requestTitle: null,
    pageCount: 1,
    sizeBytes: 1000,
    hasThumbnail: true,
    isPasswordProtected: false,
    uploadState: 'uploaded',
    uploadedPageIndexes: [0],
    createdAt: '2027-01-07T12:00:00',
    uploadedAt: '2027-01-07T12:00:00',
    retainUntil: '2032-01-07',
    ...overrides,
  };
}
