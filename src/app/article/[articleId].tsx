export { ArticleScreen as default } from '@/features/guides';
