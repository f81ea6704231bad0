export { AppendixView as default } from '@/features/appendix/views/AppendixView';
