import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { Line, Row, Section } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function RecoveryCodes({
  codes,
  onDone,
}: {
  codes: string[];
  onDone: () => void;
}): ReactNode {
  const [copied, setCopied] = useState(false);
  return (
    <>
      <Text>
        If you lose your phone, each of these recovery codes signs you in once. Keep them somewhere
        other than that phone: they are not shown again.
      </Text>
      <Section>
        <Line>
          <Row wrap grow gap="m">
            {codes.map((code) => (
              <Text
                key={code}
                selectable
                style={{ flexBasis: '45%', flexGrow: 1, flexShrink: 0, minWidth: 220 }}
              >
                {code}
              </Text>
            ))}
          </Row>
        </Line>
      </Section>
      <Button
        label={copied ? 'Copied' : 'Copy codes'}
        onPress={() => setStringAsync(codes.join('\n')).then(setCopied)}
      />
      <Button kind="main" label="I have saved them" onPress={onDone} />
    </>
  );
}
