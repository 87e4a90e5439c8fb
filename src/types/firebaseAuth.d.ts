import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The React Native build of `firebase/auth` exports this function, but its type declarations omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
