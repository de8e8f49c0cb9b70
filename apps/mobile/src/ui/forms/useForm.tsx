import type { ProblemReply } from '@ivf/contract/problems';
import { useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useUnsaved } from '../../device/unsaved';
import { Button } from '../Button';
import { commonWording, useMessages, useWording } from '../language';
import { Banner } from '../notices';
import { Sheet } from '../Sheet';
import { type Confirm, useConfirm } from '../useConfirm';

export interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  onSubmit?: () => void;
}

export interface Form<Values> {
  values: Values;
  /** The props that tie a control to one value. */
  field: <Name extends keyof Values & string>(name: Name) => Bound<Values[Name]>;
  reset: () => void;
  /** It was saved, and nothing has been typed since. */
  saved: boolean;
  /** The error that belongs to no field, and the button. */
  footer: (label: string) => ReactNode;
  /** Asks first if anything was typed. */
  leave: (then: () => void) => void;
}

/** Thrown by `save` when nothing is wrong, but the form has more to ask. */
export class Interruption extends Error {}

const SAVED = 'saved';

type FieldErrors = NonNullable<ProblemReply['errors']>;

function fieldErrorsOf(error: unknown): FieldErrors {
  if (error instanceof z.core.$ZodError)
    return error.issues.map(({ path, message }) => ({ field: path.join('.'), message }));
  return (error as { problem?: ProblemReply }).problem?.errors ?? [];
}

/** `save` parses with the route's own schema. Its errors and the server's both land at their fields. */
export function useForm<Values extends object>(
  initialValues: Values,
  save: (values: Values, confirm: Confirm) => unknown,
): Form<Values> {
  const words = useWording(commonWording);
  const say = useMessages();
  const [confirm, dialog] = useConfirm();
  const [errors, setErrors] = useState<FieldErrors>([]);
  const formik = useFormik({
    initialValues,
    async onSubmit(values, { setStatus }) {
      setErrors([]);
      try {
        const answers: boolean[] = [];
        await save(values, async (question) => {
          const yes = await confirm(question);
          answers.push(yes);
          return yes;
        });
        // Going back from a question saves nothing.
        if (answers.every(Boolean)) setStatus(SAVED);
      } catch (error) {
        if (error instanceof Interruption) return;
        const named = fieldErrorsOf(error).map(({ field, message }) => ({
          field: field.split('.')[0] ?? '',
          message: say(message),
        }));
        setErrors(
          named.length > 0 ? named : [{ field: '', message: say((error as Error).message) }],
        );
      }
    },
  });
  const saved = formik.status === SAVED;
  const unsaved = formik.dirty && !saved;
  useUnsaved(unsaved);
  const submit = (): void => void (formik.isSubmitting || formik.submitForm());
  // A field's message may have scrolled out of sight, so one is always said beside the button.
  const stray = errors.find(({ field }) => !(field in initialValues));
  return {
    values: formik.values,
    reset: () => formik.resetForm(),
    saved,
    field: (name) => ({
      value: formik.values[name],
      error: errors.find(({ field }) => field === name)?.message,
      onSubmit: submit,
      onChange(value) {
        setErrors((all) => all.filter(({ field }) => field !== name));
        formik.setStatus(undefined);
        void formik.setFieldValue(name, value);
      },
    }),
    footer: (label) => (
      <>
        {errors.length > 0 && <Banner tone="red" text={stray?.message ?? words.checkFields} />}
        <Button kind="main" label={label} busy={formik.isSubmitting} onPress={submit} />
        {dialog}
      </>
    ),
    leave(then) {
      if (!unsaved) then();
      else
        void confirm({ title: words.discardTitle, yes: words.discard }).then(
          (yes) => yes && then(),
        );
    },
  };
}

interface SheetProps {
  title: string;
  form: Pick<Form<object>, 'footer' | 'leave'>;
  submit: string;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({ title, form, submit, onClose, children }: SheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={() => form.leave(onClose)}>
      {children}
      {form.footer(submit)}
    </Sheet>
  );
}
