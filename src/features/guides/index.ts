export { ArticleScreen } from './article/article-screen';
export { GuidesScreen } from './guides-screen';
