export { CallQuestionsScreen } from './detail/call-questions-screen';
export { ProviderScreen } from './detail/provider-screen';
export { HomesScreen } from './list/homes-screen';
export { ServiceListScreen } from './list/service-list-screen';
