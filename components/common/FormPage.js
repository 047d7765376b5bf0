import { Button } from './Button';
import { Page } from './Page';
import { DraftNotice } from './DraftNotice';
import { useLeaveGuard } from './useLeaveGuard';

export const BACK_TO_TODAY = (navigation) => navigation.popTo('Tabs', { screen: 'Today' });

/** A page around a `useDraftForm`, which `children(field, leave)` fills. */
export function FormPage({ title, form, saveTitle = 'Save', afterSave, children }) {
  const { saveThen, discardThen, question } = useLeaveGuard(form ?? {});
  if (!form) return <Page title={title} />;
  return (
    <Page
      title={title}
      attempts={form.attempts}
      actions={<Button look="main" title={saveTitle} onPress={() => saveThen(afterSave)} />}
    >
      {form.resumed && <DraftNotice onStartOver={form.discard} />}
      {children(form.field, discardThen)}
      {question}
    </Page>
  );
}
