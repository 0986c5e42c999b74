import { useState, type ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface PromptSheetProps {
  title: string;
  label: string;
  initialValue: string;
  submitLabel: string;
  /** Returns the error message for the trimmed text, or null when it is valid. */
  validate: (text: string) => string | null;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** A sheet that asks for one line of text. It calls `onClose` before `onSubmit`. */
export function PromptSheet({
  title,
  label,
  initialValue,
  submitLabel,
  validate,
  onSubmit,
  onClose,
}: PromptSheetProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const error = validate(text.trim());

  const submitText = (submittedText: string): void => {
    setWasSubmitted(true);
    if (validate(submittedText.trim())) return;
    onClose();
    onSubmit(submittedText.trim());
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        onChangeText={setText}
        // In an overlay, this handler's `text` can be one keystroke old.
        onSubmitEditing={event => submitText(event.nativeEvent.text)}
        returnKeyType="done"
        error={wasSubmitted ? error : null}
      />
      <Button label={submitLabel} onPress={() => submitText(text)} />
    </Sheet>
  );
}
