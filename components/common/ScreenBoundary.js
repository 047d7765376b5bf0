import { ErrorBoundary } from 'react-error-boundary';
import { Button } from './Button';
import { EmptyList } from './EmptyList';
import { Page } from './Page';

function BrokenScreen({ resetErrorBoundary }) {
  return (
    <Page
      title="Not shown"
      actions={<Button title="Try again" onPress={() => resetErrorBoundary()} />}
    >
      <EmptyList
        icon="construct-outline"
        title="This screen could not be shown"
        message="Nothing is lost, and the rest of the app works. If it happens again, update the app."
      />
    </Page>
  );
}

/** A navigator's `screenLayout`. A screen that fails keeps its Back button or its tab bar. */
export const ScreenBoundary = ({ children }) => (
  <ErrorBoundary FallbackComponent={BrokenScreen}>{children}</ErrorBoundary>
);
