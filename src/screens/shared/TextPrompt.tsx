import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout';
import { Sheet } from '../../components/overlays/Sheet';
import { TextField } from '../../components/TextField';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';

interface Props {
  title: string;
  label: string;
  initialText?: string;
  placeholder?: string;
  validate: (text: string) => string | null;
  /** Resolves to true when `text` was saved, which closes the prompt. */
  onSubmit: (text: string) => Promise<boolean>;
  onClose: () => void;
  renderSuggestions?: (text: string, setText: (text: string) => void) => ReactNode;
}

/** A sheet that asks for one line of text. */
export function TextPrompt(props: Props): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <PromptForm {...props} />
    </Sheet>
  );
}

function PromptForm({
  label,
  initialText = '',
  placeholder,
  validate,
  onSubmit,
  onClose,
  renderSuggestions,
}: Props): ReactElement {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  const handleSubmit = useExclusiveAction(async () => {
    const textError = validate(text);
    setError(textError);
    if (textError === null && (await onSubmit(text.trim()))) {
      onClose();
    }
  });

  return (
    <>
      <Column $gap={4}>
        <TextField
          label={label}
          value={text}
          error={error}
          placeholder={placeholder}
          autoFocus
          returnKeyType="done"
          onChangeText={changeText}
          onSubmitEditing={() => handleSubmit()}
        />
        {renderSuggestions?.(text, changeText)}
      </Column>
      <Button label="Save" onPress={handleSubmit} />
    </>
  );
}
