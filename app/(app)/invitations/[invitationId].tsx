export { InvitationLinkScreen as default } from '@/src/features/workspaces/components/InvitationLinkScreen';
