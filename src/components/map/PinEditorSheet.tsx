import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Position } from '../../utils/distance';
import { Button } from '../common/Button';
import { layoutStyles } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Surface } from '../common/Surface';
import { TextField } from '../form/TextField';
import { formatCoordinates, parseCoordinates } from './coordinates';
import { CurrentPositionButton } from './CurrentPositionButton';
import { getPinBounds, PinPositionMap, type PinContext } from './PinPositionMap';

interface PinEditorSheetProps {
  title: string;
  initialPosition: Position | undefined;
  context: PinContext;
  onConfirm(position: Position): void;
  onClose(): void;
}

/** The coordinates text is the draft: a tap on the map and the phone's position both fill it in. */
export function PinEditorSheet({
  title,
  initialPosition,
  context,
  onConfirm,
  onClose,
}: PinEditorSheetProps) {
  const { t } = useTranslation('map');
  const initialText = initialPosition ? formatCoordinates(initialPosition) : '';
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [focusBounds, setFocusBounds] = useState(() => getPinBounds(initialPosition, context));
  const { position, error } = parseCoordinates(text);

  function changeTextAndFocus(nextText: string) {
    setText(nextText);
    const nextPosition = parseCoordinates(nextText).position;
    if (nextPosition) {
      setFocusBounds(getPinBounds(nextPosition, context));
    }
  }

  function confirmPosition() {
    setIsSubmitted(true);
    if (!position) {
      return;
    }
    onClose();
    // The text is rounded, so confirming an unchanged pin would move it slightly.
    if (text !== initialText) {
      onConfirm(position);
    }
  }

  return (
    <Sheet
      title={title}
      layout="fixed"
      onClose={onClose}
      footer={<Button label={t('pin.confirm')} onPress={confirmPosition} />}
    >
      <TextField
        label={t('pin.coordinates')}
        hint={t('pin.hint')}
        placeholder={t('pin.example')}
        error={error && isSubmitted ? t(`pin.errors.${error}`) : undefined}
        value={text}
        onChangeText={changeTextAndFocus}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
      />
      <Surface padding="none" style={layoutStyles.fill}>
        <PinPositionMap
          position={position}
          context={context}
          focusBounds={focusBounds}
          isInteractive
          onMapPress={pressedPosition => {
            Keyboard.dismiss();
            setText(formatCoordinates(pressedPosition));
          }}
        />
      </Surface>
      <CurrentPositionButton onFix={fix => changeTextAndFocus(formatCoordinates(fix))} />
    </Sheet>
  );
}
