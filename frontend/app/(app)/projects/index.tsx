export { ProjectsScreen as default } from '@/src/work-logs/projects/projects-screen';
