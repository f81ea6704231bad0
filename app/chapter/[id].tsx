export { ChapterView as default } from '@/features/chapter/views/ChapterView';
