export { BulkFormScreen as default } from '@/src/fax-sms/bulk-form-screen';
