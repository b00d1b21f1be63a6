import { foldText } from '@schooldesk/contract/text';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, type TextInput, View } from 'react-native';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { Button } from './Button';
import { OptionLine, type OptionLook } from './OptionLine';
import { focusesSearchOnOpen, listboxProps } from './platform';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SearchField } from './TextField';
import { usePickerKeys } from './usePickerKeys';

export type Option<Value = string> = OptionLook & { value: Value };

export type Selection<Value> =
  | { multiple?: false; value?: Value | null; onChange: (value: Value) => void }
  | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void };

export type OptionSource<Value> = {
  options: readonly Option<Value>[];
  /** Hands the search to the caller, who answers by changing `options`. */
  onSearch?: (query: string) => void;
  loading?: boolean;
  /** What to say in place of options: nothing found, or why the search failed. */
  emptyText?: string;
};

type PickerProps<Value> = Selection<Value> &
  OptionSource<Value> & { title: string; onClose: () => void; visible?: boolean; footer?: ReactNode; testID?: string };

const SEARCH_BEYOND = 8;
const MOST_SHOWN = 100;

/** Matches at the start of a word come first, so that two letters and Enter pick the expected option. */
function filterOptions<Value>(options: readonly Option<Value>[], query: string): Option<Value>[] {
  const wanted = foldText(query.trim());
  if (!wanted) return [...options];
  const rank = ({ label }: Option<Value>) => (` ${foldText(label)}`.includes(` ${wanted}`) ? 0 : 1);
  return options
    .filter(({ label, description = '' }) => foldText(`${label} ${description}`).includes(wanted))
    .sort((a, b) => rank(a) - rank(b));
}

export function Picker<Value>({ visible = true, ...picker }: PickerProps<Value>) {
  return visible ? <OpenPicker {...picker} /> : null;
}

function OpenPicker<Value>(props: PickerProps<Value>) {
  const { t } = useTranslation(commonStrings);
  const { title, options, onSearch, loading, emptyText, onClose, footer, testID } = props;
  const styles = useStyles();
  const list = useRef<ScrollView>(null);
  const field = useRef<TextInput>(null);
  const tops = useRef<number[]>([]);
  const isChosen = ({ value }: Option<Value>) => (props.multiple ? props.value.includes(value) : props.value === value);
  const [query, setQuery] = useState<string | null>(null);
  const [highlight, setHighlight] = useState(() => Math.max(0, options.findIndex(isChosen)));
  const typed = query ?? '';
  const matches = (onSearch ? options : filterOptions(options, typed)).slice(0, MOST_SHOWN);

  const close = () => {
    if (typed) onSearch?.('');
    onClose();
  };
  const pick = (option: Option<Value>) => {
    if (props.multiple) {
      props.onChange(
        isChosen(option) ? props.value.filter((value) => value !== option.value) : [...props.value, option.value],
      );
      return;
    }
    props.onChange(option.value);
    close();
  };
  const moveTo = (index: number) => {
    setHighlight(index);
    list.current?.scrollTo({ y: tops.current[index - 2] ?? 0, animated: false });
  };
  const search = (text: string) => {
    // Typing can begin outside the field, where a space would press a button.
    if (focusesSearchOnOpen) field.current?.focus();
    setQuery(text);
    moveTo(0);
    onSearch?.(text);
  };
  // While a remote search runs, the options on show answer the previous text.
  usePickerKeys({ matches: loading ? [] : matches, highlight, query: typed, moveTo, pick, search });

  const searchable = Boolean(onSearch) || options.length > SEARCH_BEYOND;
  const markFor = (chosen: boolean) =>
    props.multiple ? (chosen ? 'checkbox' : 'square-outline') : chosen ? 'checkmark' : undefined;
  return (
    <Sheet
      title={title}
      onClose={close}
      scroll={false}
      testID={testID}
      footer={footer ?? (props.multiple && <Button label={t('done')} onPress={close} />)}
    >
      {(searchable || query !== null) && (
        <SearchField
          ref={field}
          label={t('search')}
          value={typed}
          onChangeText={search}
          autoFocus={focusesSearchOnOpen || Boolean(onSearch)}
          onSubmitEditing={() => !loading && matches[highlight] && pick(matches[highlight])}
        />
      )}
      <ScrollView ref={list} keyboardShouldPersistTaps="handled" style={[styles.list, searchable && styles.steady]}>
        {matches.length === 0 ? (
          <Text role="status" color="secondary" center style={styles.empty}>
            {loading ? t('loading') : (emptyText ?? t(typed ? 'picker.noMatch' : 'picker.empty'))}
          </Text>
        ) : (
          <View {...listboxProps} aria-label={title} aria-busy={loading}>
            {matches.map((option, index) => (
              <OptionLine
                key={String(option.value)}
                role="option"
                aria-selected={isChosen(option)}
                option={option}
                highlighted={index === highlight && (focusesSearchOnOpen || isChosen(option))}
                mark={markFor(isChosen(option))}
                onLayout={({ nativeEvent }) => (tops.current[index] = nativeEvent.layout.y)}
                onPress={() => {
                  setHighlight(index);
                  pick(option);
                }}
              />
            ))}
          </View>
        )}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { flexGrow: 0, marginHorizontal: -space.sm },
  // A fixed height keeps the search field still while the matches change.
  steady: { height: 400 },
  empty: { padding: space.xl },
}));
