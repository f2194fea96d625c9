export { HelplinesScreen as default } from '@/features/helplines';
