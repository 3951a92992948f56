/** A browser that ends a page keeps no photo for it. */
export const CameraReturn = () => null;
