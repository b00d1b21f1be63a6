import type { ImportSubject } from '@schooldesk/contract/imports/rules';
import type { ImportProgress } from '@schooldesk/contract/imports/schemas';
import type { PersonKind } from '@schooldesk/contract/people/rules';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { toast } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useRefresh } from '@/sync';
import { chooseFile, sendImport, type ChosenFile, type ImportInput } from '../services/transfer';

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
  const choose = (use: (file: ChosenFile) => void) => () =>
    chooseFile().then(
      (file) => file && use(file),
      (error: unknown) => toast.error(errorMessage(error)),
    );

  return {
    input,
    report: run.data,
    error: run.error,
    running: run.isPending,
    progress,
    chooseFile: choose((file) => preview({ file })),
    chooseRoles: choose((roles) => input && preview({ ...input, roles })),
    chooseKind: (kind?: PersonKind) => input && preview({ ...input, kind }),
    retry: () => input && run.mutate(input),
    apply: () => input && run.mutate({ ...input, dryRun: false }),
  };
}

export type Import = ReturnType<typeof useImport>;
