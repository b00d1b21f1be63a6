import { IMPORT_LIMITS, type ImportSubject } from '@schooldesk/contract/imports/rules';
import type { ColumnChoice, ImportChoices, ImportProgress, ImportReport } from '@schooldesk/contract/imports/schemas';
import type { PersonKind } from '@schooldesk/contract/people/rules';
import { useMutation } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { toast } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useRefresh } from '@/sync';
import { chooseFile, sendImport, type ChosenFile, type ImportInput } from '../services/transfer';

type Answer = NonNullable<ImportChoices['values']>[number];

/** Each choice is previewed at once. Only `apply` saves. */
export function useImport(subject: ImportSubject) {
  const refresh = useRefresh();
  const [progress, setProgress] = useState<ImportProgress>();
  // Imports take turns on the server, so a preview that nobody waits for is ended.
  const previewing = useRef<AbortController>(undefined);
  useEffect(() => () => previewing.current?.abort(), []);
  const run = useMutation({
    mutationFn: (input: ImportInput & { dryRun: boolean }) => {
      setProgress(undefined);
      previewing.current?.abort();
      previewing.current = input.dryRun ? new AbortController() : undefined;
      return sendImport(subject, input, setProgress, previewing.current?.signal);
    },
    onSuccess: ({ applied }) => void (applied && refresh()),
    gcTime: 0,
  });
  const input = run.variables;
  const preview = (next: ImportInput) => run.mutate({ ...next, dryRun: true });
  // The report stays on screen while a choice in it is previewed, so that nothing jumps.
  const [refined, setRefined] = useState<{ file: ChosenFile; report?: ImportReport }>();
  const earlier = input?.dryRun && refined?.file === input.file ? refined.report : undefined;
  const report = run.data ?? earlier;
  const { columns = [], values = [], markLeft = [] } = input?.choices ?? {};
  function refine(choices: ImportChoices) {
    if (!input) return;
    setRefined({ file: input.file, report });
    preview({ ...input, choices: { columns, values, markLeft, ...choices } });
  }
  const choose = (use: (file: ChosenFile) => void, mostBytes?: number) => () =>
    chooseFile(mostBytes).then(
      (file) => file && use(file),
      (error: unknown) => toast.error(errorMessage(error)),
    );

  return {
    input,
    report,
    error: run.error,
    running: run.isPending,
    progress,
    chooseFile: choose((file) => preview({ file })),
    chooseRoles: choose((roles) => input && preview({ ...input, roles })),
    chooseMessages: choose((messages) => {
      if (!input) return;
      setRefined(undefined);
      const ofTickets = columns.filter(({ file }) => file !== 'messages');
      preview({ ...input, messages, choices: { values, columns: ofTickets } });
    }, IMPORT_LIMITS.messages.bytes),
    chooseKind: (kind?: PersonKind) => input && preview({ ...input, kind }),
    chooseColumn: (column: ColumnChoice) =>
      refine({
        columns: [...columns.filter(({ heading, file }) => heading !== column.heading || file !== column.file), column],
      }),
    answer: (answer: Answer) => refine({ values: [...values, answer] }),
    toggleLeft: (kind: PersonKind) => refine({ markLeft: xor(markLeft, [kind]) }),
    retry: () => input && run.mutate(input),
    apply: (skipWrong: boolean) =>
      input && run.mutate({ ...input, choices: { ...input.choices, skipWrong }, dryRun: false }),
  };
}

export type Import = ReturnType<typeof useImport>;
