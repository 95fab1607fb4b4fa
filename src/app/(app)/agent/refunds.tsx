export { FailingRefundsScreen as default } from '@/screens/agent/failing_refunds_screen';
