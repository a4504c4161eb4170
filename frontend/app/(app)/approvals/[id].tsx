export { ApprovalsScreen as default } from '@/src/approvals/approvals-screen';
