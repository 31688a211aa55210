/**
 * Sheets and dialogs are drawn in the app's own view tree. A native `Modal` would cover toasts, and
 * iOS cannot open a picker or another modal while one is closing.
 */
import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { removeWhere, upsertRecord } from '../../domain/collections';
import { PortalLayer } from './PortalLayer';

interface Layer {
  id: string;
  content: ReactNode;
  /** True from when its portal unmounts until the exit transition ends. */
  isClosing: boolean;
}

const SetLayersContext = createContext<(update: (layers: Layer[]) => Layer[]) => void>(() => {
  throw new Error('Portal requires a PortalHost ancestor');
});

/** Draws each portal over `children`, and hides all but the top open layer from screen readers. */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);
  const topLayer = layers.findLast(({ isClosing }) => !isClosing);
  const removeLayer = useCallback(
    (id: string) => setLayers((current) => removeWhere(current, (layer) => layer.id === id)),
    [],
  );
  return (
    <SetLayersContext value={setLayers}>
      <View
        style={StyleSheet.absoluteFill}
        collapsable={false}
        aria-hidden={topLayer !== undefined}
      >
        {children}
      </View>
      {layers.map((layer) => (
        <PortalLayer
          key={layer.id}
          id={layer.id}
          isTop={layer === topLayer}
          isClosing={layer.isClosing}
          onClosed={removeLayer}
        >
          {layer.content}
        </PortalLayer>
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
    setLayers((layers) => upsertRecord(layers, { id, content: children, isClosing: false }));
  }, [id, children, setLayers]);
  useLayoutEffect(
    () => () =>
      setLayers((layers) =>
        layers.map((layer) => (layer.id === id ? { ...layer, isClosing: true } : layer)),
      ),
    [id, setLayers],
  );
  return null;
}
