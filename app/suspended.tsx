export { SuspendedView as default } from '@/features/review/views/SuspendedView';
