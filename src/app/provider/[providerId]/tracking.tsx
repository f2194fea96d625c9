export { TrackingScreen as default } from '@/features/saved';
