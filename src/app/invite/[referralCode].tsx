export { InvitationScreen as default } from '@/screens/auth/invitation_screen';
