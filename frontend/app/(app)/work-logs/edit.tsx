export { DayEditorScreen as default } from '@/src/work-logs/editor/day-editor-screen';
