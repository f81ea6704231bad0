export { MissedKanjiView as default } from '@/features/handwriting/views/MissedKanjiView';
