/** What metro.config.js puts in place of react-native-svg: a browser draws these itself, and much sooner. */
export default 'svg';
export const Svg = 'svg';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polyline = 'polyline';
export const Rect = 'rect';
export const Text = 'text';
