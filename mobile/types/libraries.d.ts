import 'react-native-svg';

// Phosphor's per-icon sources pass this prop, which only the web renderer knows.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
