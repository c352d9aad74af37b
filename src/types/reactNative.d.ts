import 'react-native';

// React Native exports this, but its typings leave it out.
declare module 'react-native' {
  export const Networking: { clearCookies(onDone: () => void): void };
}
