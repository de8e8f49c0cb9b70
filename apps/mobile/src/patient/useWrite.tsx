import { type ReactNode, useState } from 'react';
import { useConnection } from '../data/session';
import type { WriteInput, WriteKind } from '../data/writes';
import { useWording } from '../ui/language';
import { Banner } from '../ui/notices';
import { patientWording } from './wording';

type Save = <Name extends WriteKind>(name: Name, input: WriteInput<Name>) => void;

/** Queues a write from a single tap, and says so if the device could not store it. */
export function useWrite(): [Save, ReactNode] {
  const { write } = useConnection();
  const words = useWording(patientWording);
  const [failed, setFailed] = useState(false);
  return [
    (name, input) =>
      void write(name, input).then(
        () => setFailed(false),
        () => setFailed(true),
      ),
    failed && <Banner tone="red" text={words.notStored} />,
  ];
}
