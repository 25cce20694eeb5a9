import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Provider as StoreProvider } from "react-redux";

import { ThemeProvider } from "@/src/components/ui/ThemeProvider";
import { ToastProvider } from "@/src/components/ui/ToastProvider";
import { ServicesContext } from "@/src/hooks/useServices";
import { useSettings } from "@/src/hooks/useSettings";
import type { StartupResult } from "@/src/services/startServices";
import { createAppStore } from "@/src/state/store";

/** Queries read local databases: they run offline, and stay fresh until a write invalidates them. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

function LearnerTheme({ children }: { children: ReactNode }): ReactNode {
  const { theme, textScale } = useSettings();
  return (
    <ThemeProvider theme={theme} textScale={textScale}>
      {children}
    </ThemeProvider>
  );
}

export function AppProviders({
  services,
  settings,
  children,
}: StartupResult & { children: ReactNode }): ReactNode {
  const [store] = useState(() => createAppStore(settings));
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <LearnerTheme>
            <ToastProvider>{children}</ToastProvider>
          </LearnerTheme>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
