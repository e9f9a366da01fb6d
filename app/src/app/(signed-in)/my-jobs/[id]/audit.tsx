export { AuditScreen as default } from '@/features/audits/audit-screen';
