import type { CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { Bytes } from './fileAccess';
import type { Size } from '../../core/scan/geometry';
import type { RgbaImage } from '../../core/scan/planes';
import type { RenderPlan } from '../../core/scan/renderPlan';

/** A larger photo is scaled down: a page needs no more, and older GPUs take no larger texture. */
export const MAX_PHOTO_SIDE = 4096;
export const PHOTO_QUALITY = 0.92;
export const PREVIEW_SIDE = 1400;

/** An upright photo that is stored outside the JavaScript heap. */
export interface ScanPhoto extends Size {
  uri: string;
  /** The picture on which the user drags the corners. On a phone it is a screen-size copy. */
  previewUri: string;
  /** A small copy, for finding the page and its lighting. */
  sample: RgbaImage;
}

export interface PageImage {
  uri: string;
  thumbnailUri: string;
}

export interface CameraTraits {
  hasTorch: boolean;
  /** Absent where the frame is 4:3 and turns with the device. */
  frameSize?: Size;
}

/** The scanner's pixel work and camera quirks. No full-size photo stays decoded after `renderPage`. */
export interface ScanTools {
  /** `quarterTurns` is the clockwise rotation that makes the photo match the viewfinder. */
  takePhoto(camera: CameraView): Promise<{ uri: string; quarterTurns: number }>;
  /** Present on Android, where `takePhoto` needs it mounted while the camera is ready. */
  TiltTracker?: ComponentType;
  /** Applies the EXIF orientation. If the result has another `uri`, the caller deletes `sourceUri`. */
  importPhoto(sourceUri: string, sampleSide: number): Promise<ScanPhoto>;
  renderPage(photo: ScanPhoto, plan: RenderPlan): Promise<PageImage>;
  readImage(uri: string): Promise<Bytes>;
  deleteImage(uri: string): void;
  hasCamera(): Promise<boolean>;
  /** Resolves when the started camera inside `viewfinder` can take a picture at its full resolution. */
  prepareCamera(viewfinder: View): Promise<CameraTraits>;
  /** Absent in a browser, whose settings a page cannot open. */
  openSettings?(): Promise<void>;
}
