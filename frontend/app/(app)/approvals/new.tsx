export { NewRequestScreen as default } from '@/src/approvals/request-forms';
