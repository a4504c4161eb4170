export { NewTaskScreen as default } from '@/src/tasks/new-task-screen';
