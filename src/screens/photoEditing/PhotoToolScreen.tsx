import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/headers';
import { useHardwareBack } from '../../components/overlays/useHardwareBack';
import { Screen } from '../../components/Screen';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { PHOTO_EDITOR_THEME } from '../../theme/photoEditorColours';

interface Props {
  title: string;
  /** Cancel and hardware back ask first while this is true. */
  isDirty: boolean;
  isDoneDisabled?: boolean;
  onDone: () => void;
  onCancel: () => void;
  tools: ReactNode;
  children: ReactNode;
}

/** The dark, full-screen frame of the crop and touch-up tools. */
export function PhotoToolScreen(props: Props): ReactElement {
  const { title, isDirty, isDoneDisabled, onDone, onCancel, tools, children } = props;
  const confirmDiscard = useConfirmDiscard();

  async function requestCancel(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onCancel();
    }
  }
  useHardwareBack(() => void requestCancel());

  return (
    <ThemeProvider theme={PHOTO_EDITOR_THEME}>
      <StatusBar style="light" />
      <View style={StyleSheet.absoluteFill} onAccessibilityEscape={() => void requestCancel()}>
        <Screen
          header={
            <StackHeader title={title} isCancel onBack={() => void requestCancel()}>
              <Button label="Done" isCompact isDisabled={isDoneDisabled} onPress={onDone} />
            </StackHeader>
          }
          footer={tools}
        >
          {children}
        </Screen>
      </View>
    </ThemeProvider>
  );
}
