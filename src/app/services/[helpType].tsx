export { ServiceListScreen as default } from '@/features/directory';
