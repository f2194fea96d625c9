export { RootLayout as default } from '@/shell/root-layout';
export { RenderErrorScreen as ErrorBoundary } from '@/shell/render-error-screen';
