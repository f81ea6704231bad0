export { CreditsView as default } from '@/features/settings/views/CreditsView';
