import { createContext, Fragment, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '@/hooks/useRequiredContext';

// Paper's Portal is not used because it imports a 1.3 MB icon font.

/** The content of each mounted portal by its id, in mounting order. */
type PortalStore = StoreApi<Record<string, ReactNode>>;

const PortalContext = createContext<PortalStore | null>(null);
PortalContext.displayName = 'PortalContext';

function PortalOutlet({ store }: { store: PortalStore }): ReactNode {
  return Object.entries(useStore(store)).map(([id, node]) => <Fragment key={id}>{node}</Fragment>);
}

export function PortalHost({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState<PortalStore>(() => createStore(() => ({})));
  return (
    <PortalContext value={store}>
      {children}
      <PortalOutlet store={store} />
    </PortalContext>
  );
}

/** Renders `children` after the host's own children, with the host's contexts. */
export function Portal({ children }: { children: ReactNode }): null {
  const store = useRequiredContext(PortalContext);
  const id = useId();
  useLayoutEffect(() => store.setState({ [id]: children }), [store, id, children]);
  useLayoutEffect(
    () => () => store.setState(({ [id]: _removedNode, ...otherNodes }) => otherNodes, true),
    [store, id],
  );
  return null;
}
