import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

const FAILURES = {
  readFailed: {
    icon: 'alert-circle-outline',
    title: "Couldn't open your wardrobe",
    message: 'Nothing has been changed or deleted. If it happens again, restart your phone.',
  },
  newerVersion: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Cedar to continue',
    message:
      'Your wardrobe was saved by a newer version of Cedar. It is safe, and will open after you update.',
  },
  renderFailed: {
    icon: 'bandage-outline',
    title: 'Something went wrong',
    message: 'Everything that you saved is still on this device.',
  },
} as const;

interface Props {
  failure: keyof typeof FAILURES;
  onRetry?: () => void;
}

export function FailureScreen({ failure, onRetry }: Props): ReactElement {
  return (
    <Screen>
      <EmptyState {...FAILURES[failure]}>
        {onRetry && <Button label="Try again" onPress={onRetry} />}
      </EmptyState>
    </Screen>
  );
}
