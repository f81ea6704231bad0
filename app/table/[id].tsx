export { TableView as default } from '@/features/appendix/views/TableView';
