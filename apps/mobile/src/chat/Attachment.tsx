import { getAttachment } from '@ivf/contract/chat';
import type { Message } from '@ivf/domain/chat/records';
import { useMutation, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { type ReactNode, useState } from 'react';
import { Image, Pressable } from 'react-native';
import { useApi } from '../data/queries';
import { saveFile } from '../device/files';
import { Button } from '../ui/Button';
import { useWording } from '../ui/language';
import { Sheet } from '../ui/Sheet';
import { Hint } from '../ui/Text';
import { radius, useColours } from '../ui/theme';
import { chatWording } from './wording';

type Props = NonNullable<Message['attachment']>;

const THUMBNAIL = { width: 200, height: 200, borderRadius: radius.control };
const KEPT_MS = 60_000;

/** Held in memory alone: an address with a token would leave the photo in the system's image cache. */
function Photo({ id, name }: Props): ReactNode {
  const api = useApi();
  const words = useWording(chatWording);
  const { sunken } = useColours();
  const [large, setLarge] = useState(false);
  const { data: uri, isError } = useQuery({
    queryKey: [getAttachment.path, id],
    staleTime: 'static',
    gcTime: KEPT_MS,
    queryFn: async () => {
      const { type, bytes } = await api(getAttachment, { params: { id } });
      return `data:${type};base64,${fromByteArray(bytes)}`;
    },
  });
  if (isError) return <Hint>{`${words.photo(name)}. ${words.notOpened}`}</Hint>;
  const source = uri ? { uri } : undefined;
  return (
    <>
      <Pressable role="button" aria-label={words.open(name)} onPress={() => setLarge(true)}>
        <Image
          aria-label={words.photo(name)}
          source={source}
          style={[THUMBNAIL, { backgroundColor: sunken }]}
        />
      </Pressable>
      {large && (
        <Sheet title={name} onClose={() => setLarge(false)}>
          <Image
            aria-label={words.photo(name)}
            source={source}
            resizeMode="contain"
            style={{ width: '100%', aspectRatio: 3 / 4 }}
          />
        </Sheet>
      )}
    </>
  );
}

function Document({ id, name }: Props): ReactNode {
  const api = useApi();
  const words = useWording(chatWording);
  const open = useMutation({
    mutationFn: () => api(getAttachment, { params: { id } }).then(saveFile),
  });
  return (
    <>
      <Button
        kind="quiet"
        icon="document"
        label={name}
        spoken={words.open(name)}
        busy={open.isPending}
        onPress={() => open.mutate()}
      />
      {open.isError && <Hint colour="red">{words.notOpened}</Hint>}
    </>
  );
}

export function Attachment(attachment: Props): ReactNode {
  return attachment.type === 'application/pdf' ? (
    <Document {...attachment} />
  ) : (
    <Photo {...attachment} />
  );
}
