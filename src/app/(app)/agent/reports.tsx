export { ReportQueueScreen as default } from '@/screens/agent/report_queue_screen';
