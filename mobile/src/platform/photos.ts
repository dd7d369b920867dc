import type { ComponentType, Ref } from 'react';

export interface PhotoCameraHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  onReady(): void;
  onError(): void;
}

/** A `path` is relative to the root of `Platform.documentFiles`, which also deletes stored photos. */
export interface Photos {
  /** The viewfinder. It fills its parent. */
  Camera: ComponentType<PhotoCameraProps>;
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to the URIs of the chosen images; to none when the user cancels. */
  pickImages(maxCount: number): Promise<string[]>;
  /** Resolves to the URI of a temporary JPEG of the upload's size and quality, without metadata. */
  resizeImage(uri: string): Promise<string>;
  /** Copies a temporary file, which the system may purge, to durable storage. */
  storePhoto(uri: string, path: string): Promise<void>;
  getStoredPhotoUri(path: string): Promise<string>;
  appendStoredPhoto(form: FormData, fieldName: string, path: string): Promise<void>;
}
