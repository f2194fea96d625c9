export { ComparisonScreen as default } from '@/features/saved';
