export { captureScreen } from './captureScreen';
export { TODAY } from './environment';
export { attachPhoto, buildSampleData } from './fixtures';
export { chooseFiles, createGarmentPhoto } from './garmentPhotos';
export { openPreview, reloadPreview, type PreviewSource } from './openPreview';
