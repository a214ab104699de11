import { fireEvent, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Overlay, OverlayHost } from '../common/Overlay';
import { FieldInput } from './FieldInput';

function OverlayOwner({ onCommit }: { onCommit(inputValue?: string): void }) {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('Au');
  useLayoutEffect(() => {
    onCommit(inputRef.current?.props.value);
  });
  return (
    <Overlay title="City" placement="bottom" onClose={() => {}}>
      <FieldInput ref={inputRef} value={text} onChangeText={setText} />
    </Overlay>
  );
}

it('holds the typed text in the commit before an overlay delivers it', () => {
  const onCommit = jest.fn();
  render(<OverlayOwner onCommit={onCommit} />, { wrapper: OverlayHost });

  fireEvent.changeText(screen.getByDisplayValue('Au'), 'Aus');

  expect(onCommit).toHaveBeenLastCalledWith('Aus');
});

it('restores the value when its owner rejects the typed text', () => {
  render(<FieldInput value="787" onChangeText={() => {}} />);

  fireEvent.changeText(screen.getByDisplayValue('787'), '787x');

  expect(screen.getByDisplayValue('787')).toBeOnTheScreen();
});
