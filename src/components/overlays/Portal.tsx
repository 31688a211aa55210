/**
 * Sheets and dialogs are drawn in the app's own view tree. A native `Modal` would cover toasts, and
 * iOS cannot open a picker or another modal while one is closing.
 */
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

type Layers = Record<string, ReactNode>;

const SetLayersContext = createContext<(update: (layers: Layers) => Layers) => void>(() => {
  throw new Error('Portal requires a PortalHost ancestor');
});

/** Draws each portal over `children`, and hides all but the top layer from screen readers. */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layers>({});
  const entries = Object.entries(layers);
  return (
    <SetLayersContext value={setLayers}>
      <View style={StyleSheet.absoluteFill} collapsable={false} aria-hidden={entries.length > 0}>
        {children}
      </View>
      {entries.map(([id, content], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < entries.length - 1}
        >
          {content}
        </View>
      ))}
    </SetLayersContext>
  );
}

/**
 * `children` update one commit after the caller does. Keep the state of a text input in a component
 * inside the portal: a `value` that arrives late moves the cursor.
 */
export function Portal({ children }: { children: ReactNode }): null {
  const id = useId();
  const setLayers = use(SetLayersContext);
  useLayoutEffect(() => {
    setLayers((layers) => ({ ...layers, [id]: children }));
  }, [id, children, setLayers]);
  useLayoutEffect(
    () => () =>
      setLayers((layers) =>
        Object.fromEntries(Object.entries(layers).filter(([key]) => key !== id)),
      ),
    [id, setLayers],
  );
  return null;
}
