declare module '@/assets/splash.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
