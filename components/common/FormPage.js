import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Page } from './Page';
import { Resumed } from './Resumed';

export const BACK_TO_TODAY = (navigation) => navigation.popTo('Tabs', { screen: 'Today' });

const BACK = (navigation) => navigation.goBack();

/**
 * A page around a `useDraftForm`, which `children(field, leave)` fills. Leaving with changes asks
 * first, or the owner could go on quoting at a price that they believe they changed.
 */
export function FormPage({ title, form, saveTitle = 'Save', afterSave = BACK, children }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const [exit, setExit] = useState(null);
  const leave = (go = BACK) => setExit({ go });

  usePreventRemove(Boolean(form?.isDirty) && !exit, ({ data }) => setHeldAction(data.action));

  // After the render that lifts the guard above.
  useEffect(() => {
    exit?.go(navigation);
  }, [exit, navigation]);

  if (!form) return <Page title={title} />;
  const saveThen = async (go) => (await form.save()) && leave(go);
  const carryOn = () => navigation.dispatch(heldAction);

  function discardThen(go) {
    form.discard();
    leave(go);
  }

  return (
    <Page
      title={title}
      attempts={form.attempts}
      actions={<Button look="main" title={saveTitle} onPress={() => saveThen(afterSave)} />}
    >
      {form.resumed && <Resumed onStartOver={form.discard} />}
      {children(form.field, discardThen)}
      {heldAction && (
        <Dialog
          title="Save your changes?"
          answers={[
            { title: 'Save changes', look: 'main', onPress: () => saveThen(carryOn) },
            { title: 'Discard changes', look: 'danger', onPress: () => discardThen(carryOn) },
          ]}
          closeTitle="Keep editing"
          onClose={() => setHeldAction(null)}
        />
      )}
    </Page>
  );
}
