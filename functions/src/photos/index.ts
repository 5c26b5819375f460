export { removePlacePhoto, uploadPhoto } from './changes';
export { photo } from './serving';
export { deleteUnlistedPhotos } from './sessionPhotos';
