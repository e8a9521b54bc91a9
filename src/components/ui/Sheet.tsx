import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** A bottom sheet in a native modal, open while it is rendered. Android's back button closes it. */
export function Sheet(props: SheetPanelProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <SheetPanel {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
