export { AuditScreen as default } from '@/screens/agent/audit_screen';
