/** The byte count of a download. A proxy that compresses or re-chunks it changes or drops Content-Length. */
export const BODY_LENGTH_HEADER = 'X-Body-Length';
