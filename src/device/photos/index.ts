import type { PhotoServices } from '../../services/photos';

export const photoServices: PhotoServices = {}; // UNBUILT
