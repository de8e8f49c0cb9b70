import { type ReactNode, useState } from 'react';
import { Button } from './Button';
import { commonWording, useWording } from './language';
import { Banner } from './notices';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  lines?: string[];
  warnings?: string[];
  /** The label of the button that goes ahead. */
  yes: string;
}

export type Confirm = (question: Question) => Promise<boolean>;

/** Render the dialog inside any sheet that asks, since iOS shows one modal only within another. */
export function useConfirm(): [Confirm, ReactNode] {
  const words = useWording(commonWording);
  const [asked, setAsked] = useState<(Question & { resolve: (yes: boolean) => void }) | null>(null);
  const answer = (yes: boolean) => (): void => {
    asked?.resolve(yes);
    setAsked(null);
  };
  return [
    (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    asked && (
      <Sheet title={asked.title} onClose={answer(false)}>
        {asked.warnings?.map((text) => (
          <Banner key={text} tone="amber" text={text} />
        ))}
        {asked.lines?.map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
        <Button kind="main" label={asked.yes} onPress={answer(true)} />
        <Button kind="quiet" label={words.cancel} onPress={answer(false)} />
      </Sheet>
    ),
  ];
}
