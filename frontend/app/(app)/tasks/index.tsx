export { TasksScreen as default } from '@/src/tasks/tasks-screen';
