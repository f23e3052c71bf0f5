declare namespace NodeJS {
  interface ProcessEnv {
    [name: string]: string | undefined;
    /** The address of the server. Expo inlines it when the app is built. */
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY?: string;
    EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY?: string;
    /** `off` leaves Google's imagery out of 3D clips. */
    EXPO_PUBLIC_CLIP_MAP_IMAGERY?: string;
  }
}
