export * from './chromium';
export * from './exportPreview';
export * from './servePreview';
