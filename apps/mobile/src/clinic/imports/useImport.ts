import { type FileData, fileTooLarge, MAX_FILE_BYTES } from '@ivf/contract/files';
import type { Preview } from '@ivf/contract/imports';
import type { ResultOptions } from '@ivf/domain/imports/results';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { refetch } from '../../data/cache';
import { pickFile } from '../../device/files';

// Browsers go by the ending, and phones by the media type.
const SPREADSHEETS = [
  '.csv',
  '.tsv',
  '.txt',
  '.xlsx',
  'text/*',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** What the person has said about the file. */
export type Answers = ResultOptions & { columns?: string };

export type Send<Reply> = (input: {
  file: FileData;
  query: Answers & { dryRun: string };
}) => Promise<Reply>;

export interface Import<Reply> {
  file: FileData | null;
  answers: Answers;
  preview: Reply | null;
  saved: Reply | null;
  busy: boolean;
  error: string | undefined;
  choose: () => void;
  answer: (answers: Answers) => void;
  confirm: () => void;
}

type State<Reply> = Pick<Import<Reply>, 'file' | 'answers' | 'preview' | 'saved'>;

const BLANK = { file: null, answers: {}, preview: null, saved: null };

/** The answers move only with a preview made from them, so what is confirmed is what was shown. */
export function useImport<Reply extends Preview>(send: Send<Reply>): Import<Reply> {
  const queries = useQueryClient();
  const [state, setState] = useState<State<Reply>>(BLANK);
  const step = useMutation({
    networkMode: 'always',
    // Steps run in turn, so a slow preview never replaces a later one.
    scope: { id: 'import' },
    mutationFn: (run: () => Promise<void>) => run(),
  });

  async function show(file: FileData, answers: Answers): Promise<void> {
    const preview = await send({ file, query: { ...answers, dryRun: 'true' } });
    setState({ file, answers, preview, saved: null });
  }

  async function choose(): Promise<void> {
    const picked = await pickFile(SPREADSHEETS);
    if (!picked) return;
    setState(BLANK);
    step.mutate(async () => {
      if (picked.size > MAX_FILE_BYTES) throw new Error(fileTooLarge.detail);
      await show(await picked.read(), {});
    });
  }

  const { file, answers } = state;
  function withFile(run: (chosen: FileData) => Promise<void>): void {
    if (file) step.mutate(() => run(file));
  }
  return {
    ...state,
    busy: step.isPending,
    error: step.error?.message,
    choose: () => void choose(),
    answer: (more) => withFile((chosen) => show(chosen, { ...answers, ...more })),
    confirm: () =>
      withFile(async (chosen) => {
        const saved = await send({ file: chosen, query: { ...answers, dryRun: 'false' } });
        setState({ ...BLANK, saved });
        await refetch(queries);
      }),
  };
}
