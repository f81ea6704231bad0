export { WritingView as default } from '@/features/handwriting/views/WritingView';
