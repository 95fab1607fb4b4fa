export { TicketScreen as default } from '@/screens/agent/ticket_screen';
