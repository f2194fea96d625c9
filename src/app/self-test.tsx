export { SelfTestScreen as default } from '@/features/self-test';
