import { attempt } from 'es-toolkit/util';
import { memoize } from 'es-toolkit/function';
import { getLocales } from 'expo-localization';
import { createInstance, type TFunction } from 'i18next';
import { createContext, createElement, type PropsWithChildren, use, useMemo } from 'react';
import { initReactI18next, useTranslation as useLanguage } from 'react-i18next';

type StringTree = { [key: string]: string | StringTree };
type WithoutPlural<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;

/** Keys are worked out once for each namespace, which keeps the type check quick. */
type KeyOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? WithoutPlural<Key> : `${Key}.${KeyOf<Tree[Key]>}`;
}[keyof Tree & string];

type Translate<Key extends string> = (key: Key, values?: Record<string, string | number | null | undefined>) => string;

/** A namespace of strings. Components and hooks pass it to `useTranslation`; other code calls its `t`. */
type Strings<Key extends string> = { namespace: string; t: Translate<Key> };

/** The device's language and region, such as `en-GB`. A browser on Linux may give one that `Intl` refuses, such as `C`. */
export const locale = attempt(() => Intl.getCanonicalLocales(getLocales()[0].languageTag)[0])[1] ?? 'en';

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: locale,
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React escapes text when it renders it.
  interpolation: { escapeValue: false },
});

function translateWith(t: TFunction<string>, ns: string): Translate<string> {
  // i18next looks a key up afresh each time, and a list asks for the same few in every row.
  const plain = memoize((key: string) => t(key, { ns }));
  return (key, values) => {
    if (!values) return plain(key);
    const count = typeof values.count === 'number' ? values.count : undefined;
    // Under `replace`, a value named like one of i18next's options stays a value.
    return t<string, { ns: string; count?: number; replace?: object }, string>(key, { ns, count, replace: values });
  };
}

const translatorsOf = (t: TFunction<string>) => memoize((namespace: string) => ({ t: translateWith(t, namespace) }));

const translatorOf = translatorsOf(i18n.t);
const TranslatorContext = createContext(translatorOf);

/** Calls react-i18next's hook once for the whole app, since each component that calls it copies the instance. */
export function StringsProvider({ children }: PropsWithChildren) {
  const { t } = useLanguage();
  return createElement(TranslatorContext, { value: useMemo(() => translatorsOf(t), [t]) }, children);
}

/** Registers a feature's English strings when its code loads. */
export function defineStrings<Tree extends StringTree>(namespace: string, english: Tree): Strings<KeyOf<Tree>> {
  i18n.addResourceBundle('en', namespace, english);
  return { namespace, ...translatorOf(namespace) };
}

/** Takes the strings in place of their name, so they are always loaded and keys are checked. */
export function useTranslation<Key extends string>({ namespace }: Strings<Key>): { t: Translate<Key> } {
  return use(TranslatorContext)(namespace);
}
