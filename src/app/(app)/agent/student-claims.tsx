export { ClaimQueueScreen as default } from '@/screens/student/claim_queue_screen';
