export { HomesScreen as default } from '@/features/directory';
