import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** In a browser, takes the subtree out of the tab order. A phone ignores it. */
    inert?: boolean;
  }
}
