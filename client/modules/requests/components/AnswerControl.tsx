import type { FilledForm, PickedPerson } from '@schooldesk/contract/requests/answers';
import type { Answer, Answers, FormField, SuggestionSource } from '@schooldesk/contract/requests/definition';
import { foldedWords, foldText } from '@schooldesk/contract/text';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Banner, Chip, ChipRow, Field, Inline } from '@/common/components';
import { toCalendarDate } from '@/common/dates';
import { DateControl, NumberControl, SelectControl, TextControl } from '@/common/forms';
import { useAccount } from '@/common/session/access';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { kindOptions } from '../looks';
import { useFormSuggestions } from '../services/api';
import { PersonControl } from './PersonControl';

const MOST_SUGGESTED = 6;

interface Bound {
  control: Control<Answers, unknown, Answers>;
  name: string;
  label: string;
}

type ChipsProps = Bound & { options: { value: Answer; label: string }[]; optional?: boolean };

/** An optional one is cleared by pressing its choice again. */
function Chips({ control, name, label, options, optional }: ChipsProps) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} optional={optional} error={fieldState.error?.message}>
      <Inline wrap role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(({ value, label: name }) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            selected={field.value === value}
            onPress={() => field.onChange(optional && field.value === value ? null : value)}
          />
        ))}
      </Inline>
    </Field>
  );
}

function Suggestions({ control, name, label, source }: Bound & { source: SuggestionSource }) {
  const { t } = useTranslation(requestStrings);
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const { roomy } = useLayout();
  const { data } = useFormSuggestions();
  const words = foldedWords(typeof field.value === 'string' ? field.value : '');
  const matches = (data?.[source] ?? []).filter((known) => words.every((word) => foldText(known).includes(word)));
  if (matches.length === 0) return null;
  const chips = matches
    .slice(0, MOST_SUGGESTED)
    .map((known) => (
      <Chip key={known} label={known} selected={known === field.value} onPress={() => field.onChange(known)} />
    ));
  return (
    <View
      role="group"
      aria-label={t('form.suggestions', { label })}
      style={[styles.follows, !fieldState.error && styles.overErrorLine]}
    >
      {/* A mouse cannot scroll a row sideways. */}
      {roomy ? (
        <Inline wrap style={styles.chips}>
          {chips}
        </Inline>
      ) : (
        <ChipRow>{chips}</ChipRow>
      )}
    </View>
  );
}

interface AnswerControlProps {
  control: Bound['control'];
  field: FormField;
  filled: FilledForm;
  needsCost?: boolean;
  onPickPerson: (person: PickedPerson | null) => void;
}

/** The input for one field of a request's definition. */
export function AnswerControl({ control, field, filled, needsCost, onPickPerson }: AnswerControlProps) {
  const { t } = useTranslation(requestStrings);
  const styles = useStyles();
  const { currency } = useAccount().workspace;
  const bound = { control, name: field.path, label: field.label };
  const optional = !field.whenMissing;
  switch (field.control) {
    case 'kind':
      return <Chips {...bound} options={kindOptions(filled.type)} />;
    case 'yes_no': {
      const options = [true, false].map((value) => ({ value, label: t(value ? 'form.yes' : 'form.no') }));
      return <Chips {...bound} optional={optional} options={options} />;
    }
    case 'choice': {
      const options = (field.choices ?? []).map((value) => ({ value, label: value }));
      return <SelectControl {...bound} multiple={field.multiple} optional={optional} options={options} />;
    }
    case 'number':
      return <NumberControl {...bound} optional={optional} decimal />;
    case 'person':
      return (
        <PersonControl
          control={control}
          label={field.label}
          type={filled.type}
          person={(filled.formData.personId && filled.person) || null}
          onPick={onPickPerson}
        />
      );
    case 'quantity':
      return <NumberControl {...bound} selectTextOnFocus />;
    case 'money':
      return <NumberControl {...bound} money optional={!needsCost} hint={t('form.costHint', { currency })} />;
    case 'paragraph':
      return <TextControl {...bound} optional={optional} multiline lines={3} />;
    case 'text':
    case 'line':
      return (
        <>
          <TextControl {...bound} optional={optional} autoComplete="off" />
          {field.suggests && <Suggestions {...bound} source={field.suggests} />}
        </>
      );
    case 'date': {
      const date = field.path === 'effectiveDate' ? filled.formData.effectiveDate : undefined;
      return (
        <>
          <DateControl {...bound} optional={optional} />
          {date !== undefined && date < toCalendarDate() && (
            <View style={[styles.follows, styles.afterDate]}>
              <Banner icon="warning-outline" message={t('form.pastDate')} />
            </View>
          )}
        </>
      );
    }
  }
}

const useStyles = makeStyles(({ space }) => ({
  // A chip's touch area is taller than the chip, which spaces the rows already.
  chips: { rowGap: 0 },
  follows: { marginBottom: space.sm },
  overErrorLine: { marginTop: -space.page },
  afterDate: { marginTop: -space.xs },
}));
