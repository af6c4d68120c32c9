import type { Session } from '@/src/features/auth/stores/auth-store';
import { createRequiredContext } from '@/src/shared/lib/required-context';

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
