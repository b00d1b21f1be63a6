import type { RequestType } from '@schooldesk/contract/requests/catalog';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { SelectControl } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { setupStrings } from '@/i18n/en/requests.setup';
import { kindOptions } from '../../looks';

export const kindsInWords = (type: RequestType, kinds: string[] = []) =>
  kindOptions(type)
    .filter(({ value }) => kinds.includes(value))
    .map(({ label }) => label)
    .join(', ');

/** Keeps something to some kinds of change. It draws nothing for a type without kinds. */
export function KindsControl<Values extends FieldValues, Output>({
  type,
  ...bound
}: {
  type: RequestType;
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}) {
  const { t } = useTranslation(setupStrings);
  const options = kindOptions(type);
  if (options.length === 0) return null;
  return <SelectControl {...bound} multiple label={t('kinds')} placeholder={t('everyKind')} options={options} />;
}
