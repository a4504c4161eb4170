export { EditRequestScreen as default } from '@/src/approvals/request-forms';
