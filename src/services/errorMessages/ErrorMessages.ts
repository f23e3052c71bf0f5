/** Maps the server's error codes to the words that an athlete reads. */
export type ErrorMessages = Record<string, string>;
