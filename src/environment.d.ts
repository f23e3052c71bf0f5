declare namespace NodeJS {
  interface ProcessEnv {
    [name: string]: string | undefined;
    /** The address of the server. Expo inlines it when the app is built. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
