export { SettingsView as default } from '@/features/settings/views/SettingsView';
