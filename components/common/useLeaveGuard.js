import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Dialog } from './Dialog';

const BACK = (navigation) => navigation.goBack();

/**
 * Asks before a screen is left with changes, or the owner could go on quoting at a price that
 * they believe they changed. `save` resolves to something truthy once it has saved.
 */
export function useLeaveGuard({ isDirty, save, discard }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const [exit, setExit] = useState(null);

  usePreventRemove(Boolean(isDirty) && !exit, ({ data }) => setHeldAction(data.action));

  // After the render that lifts the guard above.
  useEffect(() => {
    exit?.go(navigation, exit.saved);
  }, [exit, navigation]);

  async function saveThen(go = BACK) {
    const saved = await save();
    if (saved) setExit({ go, saved });
  }

  function discardThen(go = BACK) {
    discard();
    setExit({ go });
  }

  const carryOn = () => navigation.dispatch(heldAction);
  const question = heldAction && (
    <Dialog
      title="Save your changes?"
      answers={[
        { title: 'Save changes', look: 'main', onPress: () => saveThen(carryOn) },
        { title: 'Discard changes', look: 'danger', onPress: () => discardThen(carryOn) },
      ]}
      closeTitle="Keep editing"
      onClose={() => setHeldAction(null)}
    />
  );
  return { saveThen, discardThen, question };
}
