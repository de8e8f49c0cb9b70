import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { space, TARGET, useColours } from '../theme';
import { useInputLook } from './Field';
import type { Bound } from './useForm';

/** Its icon is its label, which leaves the room to the list below. */
export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  onSubmit,
}: Bound<string> & { label: string; placeholder?: string }): ReactNode {
  return (
    <Row style={{ flexGrow: 1 }}>
      <TextInput
        aria-label={label}
        inputMode="search"
        autoCorrect={false}
        placeholder={placeholder}
        placeholderTextColor={useColours().muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={[useInputLook(), { flex: 1, minWidth: 0, paddingLeft: TARGET - space.s }]}
      />
      <View style={{ position: 'absolute', left: space.m, pointerEvents: 'none' }}>
        <Icon name="search" colour="muted" />
      </View>
    </Row>
  );
}
