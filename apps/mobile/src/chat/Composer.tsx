import { MAX_MESSAGE_LENGTH } from '@ivf/contract/chat';
import { type FileData, MAX_FILE_BYTES } from '@ivf/contract/files';
import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';
import { type Picked, pickFile, pickPhoto } from '../device/files';
import { Button } from '../ui/Button';
import { useInputLook } from '../ui/forms/Field';
import { useWording } from '../ui/language';
import { Row, Stack } from '../ui/layout';
import { Banner } from '../ui/notices';
import { space, TARGET, useColours } from '../ui/theme';
import { useDraft } from './useDraft';
import { chatWording } from './wording';

export function Composer({
  threadId,
  send,
}: {
  threadId: string;
  send: (body: string, file?: FileData) => Promise<void>;
}): ReactNode {
  const words = useWording(chatWording);
  const look = useInputLook();
  const { muted } = useColours();
  const [text, setText] = useDraft(threadId);
  const [file, setFile] = useState<FileData>();
  const [choosing, setChoosing] = useState(false);
  const [problem, setProblem] = useState('');

  async function attach(picking: Promise<Picked | null>): Promise<void> {
    setChoosing(false);
    setProblem('');
    try {
      const picked = await picking;
      if (picked && picked.size > MAX_FILE_BYTES) setProblem(words.tooLarge);
      else if (picked) setFile(await picked.read());
    } catch {
      setProblem(words.noFile);
    }
  }

  async function submit(): Promise<void> {
    const body = text.trim();
    if (body.length > MAX_MESSAGE_LENGTH) {
      setProblem(words.tooLong(MAX_MESSAGE_LENGTH));
      return;
    }
    if (body === '' && !file) return;
    // Cleared first, so that a second tap sends nothing.
    setText('');
    setFile(undefined);
    setProblem('');
    await send(body, file).catch(() => {
      setText(text);
      setFile(file);
      setProblem(words.notStored);
    });
  }

  return (
    <Stack gap="s" style={{ paddingBottom: space.m }}>
      {problem !== '' && <Banner tone="red" text={problem} />}
      {file && (
        <Banner
          text={file.name}
          action={<Button kind="quiet" label={words.remove} onPress={() => setFile(undefined)} />}
        />
      )}
      {choosing && (
        <Row wrap>
          <Button label={words.camera} onPress={() => attach(pickPhoto('camera'))} />
          <Button label={words.library} onPress={() => attach(pickPhoto('library'))} />
          <Button label={words.pdf} onPress={() => attach(pickFile(['application/pdf']))} />
        </Row>
      )}
      <Row style={{ alignItems: 'flex-end' }}>
        <Button
          kind="quiet"
          icon="attach"
          iconOnly
          label={words.attach}
          onPress={() => setChoosing(!choosing)}
        />
        <TextInput
          aria-label={words.message}
          placeholder={words.message}
          placeholderTextColor={muted}
          multiline
          value={text}
          onChangeText={setText}
          style={[
            look,
            {
              flex: 1,
              minWidth: 0,
              height: text.length > 24 || text.includes('\n') ? 2 * TARGET : TARGET,
            },
          ]}
        />
        <Button kind="main" icon="send" iconOnly label={words.send} onPress={submit} />
      </Row>
    </Stack>
  );
}
