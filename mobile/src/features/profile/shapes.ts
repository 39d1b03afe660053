// The SVG elements that the trust ring is drawn with.
export { Circle, Svg } from 'react-native-svg';
