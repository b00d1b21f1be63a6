declare module '@/assets/icon.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
