export { BookView as default } from '@/features/library/views/BookView';
