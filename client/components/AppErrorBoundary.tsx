import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** Replaces a tree that threw while rendering. The stores are outside it, so recording goes on. */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>;
}

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-triangle"
        title={t("renderError.title")}
        message={t("renderError.message")}
        action={{ label: t("actions.retry"), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
