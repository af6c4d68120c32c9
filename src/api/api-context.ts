import { createRequiredContext } from '@/src/shared/lib/required-context';

import type { ApiClient } from './api-client';

/** The signed-in user's API client. */
export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');
