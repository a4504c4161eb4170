export { SalesProgressScreen as default } from '@/src/work-logs/sales-progress/sales-progress-screen';
