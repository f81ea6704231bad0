export { LibraryView as default } from '@/features/library/views/LibraryView';
