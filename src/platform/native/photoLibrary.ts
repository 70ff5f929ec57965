import { copyFile, read, unlink } from 'react-native-fs';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { MAX_PHOTO_SIDE_PX } from '../../domain/job/limits';
import type { PhotoLibrary } from '../photos';
import { writeTemporaryFile } from './files';
import { parseFileUri } from './paths';
import { JPEG_QUALITY, savePhoto } from './savePhoto';
import { rethrowWriteError } from './storageErrors';

/** The bytes FF D8 FF. */
const JPEG_SIGNATURE_BASE64 = '/9j/';

function getAssetPath({ uri = '' }: Asset): string {
  return parseFileUri(uri);
}

/**
 * The picker scales JPEG and HEIC photos and encodes them as JPEG, whatever
 * `asset.type` says. Those are kept as they are, because decoding on Android
 * drops the EXIF orientation. PNG and GIF files still need converting.
 */
async function importAsset(asset: Asset): Promise<string> {
  const { width = Infinity, height = Infinity } = asset;
  const assetPath = getAssetPath(asset);
  const signature = await read(assetPath, 3, 0, 'base64');
  if (
    signature === JPEG_SIGNATURE_BASE64 &&
    Math.max(width, height) <= MAX_PHOTO_SIDE_PX
  ) {
    return writeTemporaryFile('.jpg', absolutePath =>
      copyFile(assetPath, absolutePath),
    );
  }
  return savePhoto(await Images.loadFromFileAsync(assetPath));
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_PHOTO_SIDE_PX,
      maxHeight: MAX_PHOTO_SIDE_PX,
      quality: JPEG_QUALITY,
      assetRepresentationMode: 'compatible',
    });
    const { assets = [], errorCode, errorMessage = errorCode } = response;
    if (errorCode) {
      return rethrowWriteError(new Error(`picker failed: ${errorMessage}`));
    }
    try {
      const paths: string[] = [];
      // The file chooser of older Android versions ignores `selectionLimit`.
      for (const asset of assets.slice(0, maxCount)) {
        paths.push(await importAsset(asset).catch(rethrowWriteError));
      }
      return paths;
    } finally {
      // Each asset is the picker's own copy in the app's cache.
      await Promise.allSettled(
        assets.map(asset => unlink(getAssetPath(asset))),
      );
    }
  },
};
