export { InvitationsScreen as default } from '@/src/features/workspaces/components/InvitationsScreen';
