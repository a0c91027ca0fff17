import type { NativeSyntheticEvent } from 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** A hardware keyboard's key press. React Native has the prop in its Flow types only. */
    onKeyDown?: (event: NativeSyntheticEvent<{ key: string }>) => void;
  }
}
