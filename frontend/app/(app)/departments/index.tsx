export { DepartmentsScreen as default } from '@/src/orgs/departments-screen';
