export { FaxFormScreen as default } from '@/src/fax-sms/fax-form-screen';
