import { fitSize, type Quad, scaleQuad, type Size } from './geometry';
import { createHomography } from './homography';

/** Sizes in points. A page whose proportions are within `tolerance` of a format is that format. */
const A4 = { width: 595.28, height: 841.89, tolerance: 0.05 };
/** Its tolerance leaves out 3:4, the proportions of an uncropped photo. */
const LETTER = { width: 612, height: 792, tolerance: 0.025 };
/** A phone's main camera, as a fraction of the photo's longer side (about 27 mm in full-frame terms). */
const FOCAL_LENGTH = 0.78;

/** In points. The image is centred on the sheet. */
export interface PageLayout {
  sheet: Size;
  image: Size;
}

/**
 * The proportions of the real rectangle that a camera sees as `corners`
 * (Zhang and He, "Whiteboard scanning and image enhancement", with an assumed focal length).
 */
function estimateShape(corners: Quad, photo: Size): Size {
  const matrix = createHomography({ width: 1, height: 1 }, scaleQuad(corners, photo));
  const focalLength = FOCAL_LENGTH * Math.max(photo.width, photo.height);
  const getLength = (x: number, y: number, depth: number) =>
    Math.hypot(x - (depth * photo.width) / 2, y - (depth * photo.height) / 2, depth * focalLength);
  return {
    width: getLength(matrix[0], matrix[3], matrix[6]),
    height: getLength(matrix[1], matrix[4], matrix[7]),
  };
}

/** An A4 or Letter page fills a sheet of that format. Anything else keeps its proportions on A4. */
export function getPageLayout(corners: Quad, photo: Size): PageLayout {
  const shape = estimateShape(corners, photo);
  const isLandscape = shape.width > shape.height;
  const ratio = isLandscape ? shape.width / shape.height : shape.height / shape.width;
  const format = [A4, LETTER].find(
    ({ width, height, tolerance }) => Math.abs(ratio / (height / width) - 1) <= tolerance,
  );
  const { width, height } = format ?? A4;
  const sheet = isLandscape ? { width: height, height: width } : { width, height };
  return { sheet, image: format ? sheet : fitSize(shape, sheet) };
}
