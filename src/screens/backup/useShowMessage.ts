import { useDialog } from '../../hooks/useDialog';

/** The dialog belongs to the app, so it stays when the result unmounts the caller. */
export function useShowMessage(): (title: string, paragraphs: (string | null)[]) => void {
  const showDialog = useDialog();
  return (title, paragraphs) =>
    void showDialog({
      title,
      message: paragraphs.filter(Boolean).join('\n\n'),
      choices: [{ label: 'OK', variant: 'primary' }],
    });
}
