/** As Expo's modules reject: the code is made from the name of the Swift or Kotlin exception. */
export const nativeError = (code: string) => Object.assign(new Error('A native call was rejected.'), { code });
