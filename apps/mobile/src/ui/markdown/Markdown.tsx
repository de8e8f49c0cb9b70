import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { radius, space, useColours } from '../theme';
import { inline } from './inline';

const TOP = { alignItems: 'flex-start' } as const;

function List({ items, ordered, start }: Tokens.List): ReactNode {
  return (
    <Stack role="list" gap="s">
      {items.map(({ tokens, task, checked }, index) => (
        <Row key={index} role="listitem" style={TOP}>
          {task ? (
            <Icon name={checked ? 'checked' : 'unchecked'} />
          ) : (
            <Text style={{ minWidth: space.l, flexShrink: 0 }}>
              {ordered ? `${Number(start) + index}.` : '•'}
            </Text>
          )}
          <Stack grow gap="s">
            {blocks(tokens)}
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

function Table({ header, rows }: Tokens.Table): ReactNode {
  const line = { borderBottomWidth: 1, borderColor: useColours().hairline, paddingBottom: space.s };
  return (
    <Stack role="table" gap="s">
      {[header, ...rows].map((cells, row) => (
        <Row key={row} role="row" style={[TOP, line]}>
          {cells.map(({ tokens }, column) => (
            <Stack key={column} grow role={row === 0 ? 'columnheader' : 'cell'}>
              <Text strong={row === 0}>{inline(tokens)}</Text>
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

function Block({ token }: { token: MarkedToken }): ReactNode {
  const colours = useColours();
  switch (token.type) {
    case 'heading':
      // The screen's own title is the first level.
      return (
        <Text
          role="heading"
          aria-level={Math.max(token.depth, 2)}
          strong
          size={token.depth > 2 ? 'body' : 'heading'}
          style={{ marginTop: space.s }}
        >
          {inline(token.tokens)}
        </Text>
      );
    case 'paragraph':
    case 'text':
      return <Text selectable>{inline(token.tokens)}</Text>;
    case 'list':
      return <List {...token} />;
    case 'table':
      return <Table {...token} />;
    case 'blockquote':
      return (
        <Stack
          style={{
            backgroundColor: colours.accentWash,
            borderRadius: radius.control,
            padding: space.m,
          }}
        >
          {blocks(token.tokens)}
        </Stack>
      );
    case 'hr':
      return <View style={{ height: 1, backgroundColor: colours.hairline }} />;
    case 'code':
    case 'html':
      return <Text selectable>{token.text.trim()}</Text>;
    default:
      return null;
  }
}

function blocks(tokens: readonly Token[]): ReactNode {
  return tokens.map((token, index) => <Block key={index} token={token as MarkedToken} />);
}

/** Markdown as the app's own components. No HTML is ever made from it. */
export function Markdown({ text }: { text: string }): ReactNode {
  return <Stack>{blocks(lexer(text, { gfm: true, breaks: true }))}</Stack>;
}
