export { CompareScreen as default } from '@/src/documents/compare-screen';
