import type { MediaType } from '@outdo/domain';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A photo or video file on the device. */
export interface LocalMedia {
  uri: string;
  type: MediaType;
  mimeType: string;
  sizeBytes?: number;
  durationS?: number;
}

export interface MediaPickerOptions {
  maxCount: number;
  allowsVideos?: boolean;
  /** Lets the athlete crop one photo to a square, for an avatar. */
  hasSquareCrop?: boolean;
}

export interface MediaPickerGateway {
  /** Resolves to an empty array when the athlete cancels. */
  pickMedia(options: MediaPickerOptions): Promise<LocalMedia[]>;
}

export interface VideoPlayerProps {
  uri: string;
  /** The accessibility label. */
  label: string;
  /** `player` plays in a loop with controls; `poster` shows the first frame, cropped to fill the view. */
  mode?: 'player' | 'poster';
  style?: StyleProp<ViewStyle>;
  onError?: () => void;
}

export interface MediaGateways {
  mediaPicker: MediaPickerGateway;
  /** Returns a multipart body that holds the file in the field `file`. */
  createUploadBody(media: LocalMedia): Promise<FormData>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
