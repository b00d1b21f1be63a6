import { memoize } from 'es-toolkit/function';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

type Strings = { [key: string]: string | Strings };
type WithoutPlural<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;

/** Keys are worked out once for each namespace, which keeps the type check quick. */
type KeyOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? WithoutPlural<Key> : `${Key}.${KeyOf<Tree[Key]>}`;
}[keyof Tree & string];

export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number | null | undefined>,
) => string;

const i18n = createInstance();

void i18n.init({
  lng: getLocales()[0].languageTag,
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React escapes text when it renders it.
  interpolation: { escapeValue: false },
});

/** Registers a feature's English strings, so that they load with its code, and returns its typed `t`. */
export function defineStrings<Tree extends Strings>(namespace: string, english: Tree): Translate<KeyOf<Tree>> {
  i18n.addResourceBundle('en', namespace, english);
  // The language is fixed at start-up.
  const plain = memoize((key: string) => i18n.t<string, { ns: string }, string>(key, { ns: namespace }));
  return (key, values) => {
    if (!values) return plain(key);
    const count = typeof values.count === 'number' ? values.count : undefined;
    // Under `replace`, a value named like one of i18next's options stays a value.
    return i18n.t<string, { ns: string; count?: number; replace: object }, string>(key, {
      ns: namespace,
      count,
      replace: values,
    });
  };
}
