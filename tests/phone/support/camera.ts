import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { Component } from 'react';

import { OWNER, WORKSPACE_ID } from './recordedData';
import { phoneScanStorage } from '../../../src/device/phone/scanStorage';

export function writePhoto(directoryName: string, bytes = new Uint8Array(1)): string {
  const file = new File(Paths.cache, directoryName, `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

/** A camera that is ready at once. Like ResolveTakenPicture.kt, it writes to the cache's Camera directory. */
export class CameraView extends Component {
  takePictureAsync = async () => ({ uri: writePhoto('Camera'), exif: { Orientation: 6 } });
  componentDidMount = () => void Promise.resolve().then(this.props.onCameraReady);
  render = () => null;
}

/** What an earlier run of the app left behind. Returns the photo's file. */
export function storeInterruptedScan(): File {
  const sourceUri = writePhoto('Camera');
  phoneScanStorage.saveScan({
    id: 'interrupted',
    userId: OWNER.userId,
    workspaceId: WORKSPACE_ID,
    target: {},
    pages: [{ sourceUri, edits: { quarterTurns: 0, filter: 'color' } }],
  });
  return new File(sourceUri);
}
