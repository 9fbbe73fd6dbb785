import { focusManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { LifecyclePort } from 'src/types/platform';

// Every read is local: it needs no network, and a failure is shown, not retried.
const createClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** A query client whose stale queries are read again when the app returns to the foreground. */
export const useLocalQueryClient = (lifecycle: LifecyclePort): QueryClient => {
  const [client] = useState(createClient);
  useEffect(() => {
    focusManager.setFocused(lifecycle.isForeground());
    return lifecycle.onChange(foreground =>
      focusManager.setFocused(foreground),
    );
  }, [lifecycle]);
  useEffect(() => () => client.clear(), [client]);
  return client;
};
