import { useEffect, useState } from 'react';
import type { Connection } from '../data/connection';
import { useConnection } from '../data/session';
import { useUnsaved } from '../device/unsaved';

/** In memory alone, and gone with the session that typed them. */
const drafts = new WeakMap<Connection, Map<string, string>>();

/** What is being typed in a thread. It is still there when the thread is opened again. */
export function useDraft(threadId: string): [string, (text: string) => void] {
  const connection = useConnection();
  const [text, setText] = useState(drafts.get(connection)?.get(threadId) ?? '');
  useEffect(() => {
    drafts.set(connection, new Map(drafts.get(connection)).set(threadId, text));
  }, [connection, threadId, text]);
  useUnsaved(text !== '');
  return [text, setText];
}
