export { IndexView as default } from '@/features/print/views/IndexView';
