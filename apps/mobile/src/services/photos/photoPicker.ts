import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';

export type PhotoSource = 'camera' | 'gallery';

export interface PhotoPickerService {
  /** Resolves to temporary URIs, none when the user cancels, or "denied" without permission. */
  pickPhotos: (source: PhotoSource) => Promise<string[] | 'denied'>;
  openSystemSettings: () => Promise<void>;
}

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  // iOS otherwise returns HEIC, which a reviewer's browser may not show.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function listUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(asset => asset.uri) ?? [];
}

export const devicePhotoPicker: PhotoPickerService = {
  pickPhotos: async source => {
    // The system's gallery picker needs no permission.
    if (source === 'gallery') {
      return listUris(
        await launchImageLibraryAsync({ ...PICKER_OPTIONS, allowsMultipleSelection: true }),
      );
    }
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? listUris(await launchCameraAsync(PICKER_OPTIONS)) : 'denied';
  },
  openSystemSettings: () => Linking.openSettings(),
};
