/** Everything that an entry point hands to the app. */
import type { ComponentType, ReactNode } from 'react';
import type { View } from 'react-native';

import type { ColorScheme } from '@/constants/palette';
import type { Timestamp } from '@/types/records';

import type { FileSharer, ImageEncoder, Printer } from './files';
import type { Repository } from './repository';

export type PhotoSource = 'camera' | 'library';

export interface PickedImage {
  uri: string;
  /** From the image's EXIF data, when it has any. */
  takenAt: Timestamp | null;
}

export type PickResult = { status: 'picked'; image: PickedImage } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  /** True once the user has refused the camera. Does not prompt. */
  isCameraDenied(): Promise<boolean>;
  /** Requests permission for `source` first. */
  pickImage(source: PhotoSource): Promise<PickResult>;
  /** The image picked while Android had killed the app. It is returned only once. */
  recoverImage(): Promise<PickedImage | null>;
  openSystemSettings(): Promise<void>;
}

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`. */
  value: string;
  /** `value` as the user reads it. */
  valueText: string;
  onChange: (value: string) => void;
  onError: (error: unknown) => void;
  colorScheme: ColorScheme;
  /** The rendered value, for a platform whose picker is a dialog with no inline control. */
  children: ReactNode;
}

export interface ScreenReader {
  announceMessage(message: string): void;
  focusView(view: View): void;
}

export interface PlatformAdapters {
  /** Opens the database and runs its migrations. */
  openRepository(): Promise<Repository>;
  createId(): string;
  getFontScale(): number;
  playSelectionHaptic(): void;
  screenReader: ScreenReader;
  photoPicker: PhotoPicker;
  imageEncoder: ImageEncoder;
  printer: Printer;
  fileSharer: FileSharer;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
