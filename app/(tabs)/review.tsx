export { ReviewView as default } from '@/features/review/views/ReviewView';
