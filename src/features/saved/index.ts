export { ComparisonScreen } from './comparison/comparison-screen';
export { SavedScreen } from './list/saved-screen';
export { NoteEditor } from './note/note-editor';
export { ShareProviderButton } from './share/share-provider-button';
export { TrackingLink } from './tracking/tracking-link';
export { TrackingScreen } from './tracking/tracking-screen';
