import { PortalProvider } from '@gorhom/portal';
import {
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '@/src/shared/lib/required-context';

export const [OpenSheetCountContext, useSetOpenSheetCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('OpenSheetCountContext');

/**
 * Renders sheets above its children, and hides the children from screen readers meanwhile.
 * A sheet's content can read only the contexts that are provided above this component.
 */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OpenSheetCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
