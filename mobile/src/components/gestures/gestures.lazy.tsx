export { SwipePager } from './swipe-pager';
export { ZoomableImage } from './zoomable-image';
