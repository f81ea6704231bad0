export { DictionaryView as default } from '@/features/dictionary/views/DictionaryView';
