export { CallQuestionsScreen as default } from '@/features/directory';
