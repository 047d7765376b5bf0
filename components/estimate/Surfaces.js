import { useForm } from '../../hooks/useEstimateForm';
import { putBackSurface } from '../../rules/form/otherWays';
import { foldedSurfaces, rowName } from '../../rules/form/summaries';
import { changeForm, openSurface, useEstimateView } from '../../store/estimate';
import { FoldedItem } from './FoldedItem';
import { ItemList } from './ItemList';
import { SurfacePanel } from './SurfacePanel';

function putBack(surface) {
  changeForm(putBackSurface, surface);
  openSurface(surface.id);
}

/** One surface is open at a time, and the rest fold to a row each. */
export function Surfaces({ areaRef }) {
  const ids = useForm(({ surfaces }) => surfaces.map(({ id }) => id));
  const removed = useForm((form) => form.removed);
  const openId = useEstimateView(({ openSurfaceId }) => openSurfaceId);
  // One selector serves every row, since each runs on every keystroke.
  const folded = useForm((form, settings) => foldedSurfaces(form, settings, openId));
  const isAlone = ids.length === 1;
  return (
    <ItemList list="surfaces" {...{ ids, removed }} nameOf={rowName} onPutBack={putBack}>
      {(id, index) =>
        folded[index] ? (
          <FoldedItem {...folded[index]} id={id} onOpen={openSurface} />
        ) : (
          <SurfacePanel {...{ id, index, isAlone, areaRef }} />
        )
      }
    </ItemList>
  );
}
