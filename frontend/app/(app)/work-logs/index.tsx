export { WorkLogsScreen as default } from '@/src/work-logs/work-logs-screen';
