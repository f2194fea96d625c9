export { ProviderScreen as default } from '@/features/directory';
