import type { ColumnChoice, FileColumns } from '@schooldesk/contract/imports/schemas';
import { uniq, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { Card, Chip, Inline, ListItem, Picker, Section, Text } from '@/common/components';
import { useTranslation } from '@/i18n';
import { importStrings } from '@/i18n/en/imports';

type Props = { report: FileColumns; file?: ColumnChoice['file']; onChoose: (choice: ColumnChoice) => void };

/** Which columns of the file are read, and as what. Each can be changed. */
export function Columns({ report: { columns, ignoredHeadings, fields }, file, onChoose }: Props) {
  const { t } = useTranslation(importStrings);
  const [editing, setEditing] = useState<ColumnChoice>();
  const used = uniqBy(
    columns.flatMap(({ field, headings }) => headings.map((heading) => ({ heading, field }))),
    ({ heading }) => heading,
  );
  return (
    <Section title={t(file === 'messages' ? 'messages.columns' : 'columns')} description={t('columnsHint')}>
      {used.length > 0 && (
        <Card flush>
          {used.map((column) => (
            <ListItem
              key={column.heading}
              title={column.heading}
              value={column.field}
              onPress={() => setEditing(column)}
            />
          ))}
        </Card>
      )}
      {ignoredHeadings.length > 0 && (
        <>
          <Text variant="label" color="secondary">
            {t('notUsed')}
          </Text>
          <Inline wrap>
            {uniq(ignoredHeadings).map((heading) => (
              <Chip key={heading} dropdown label={heading} onPress={() => setEditing({ heading, field: null })} />
            ))}
          </Inline>
        </>
      )}
      {editing && (
        <Picker
          title={t('readAs', { heading: editing.heading })}
          options={[{ value: '', label: t('notUsed') }, ...fields.map((field) => ({ value: field, label: field }))]}
          value={editing.field ?? ''}
          onChange={(field) => onChoose({ heading: editing.heading, field: field || null, file })}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
