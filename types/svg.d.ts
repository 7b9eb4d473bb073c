declare module '*.svg' {
  const Glyph: import('react').FC<import('react-native-svg').SvgProps>;
  export default Glyph;
}
