import { useForm } from '../../hooks/useEstimateForm';
import { insertItem, removeItem } from '../../rules/form/estimateForm';
import { foldedSurfaces } from '../../rules/form/summaries';
import { surfaceTitle } from '../../rules/form/surfaceForm';
import { changeForm, currentSurface, openSurface, useEstimateView } from '../../store/estimate';
import { RemovableList } from '../common/RemovableList';
import { FoldedItem } from './FoldedItem';
import { SurfacePanel } from './SurfacePanel';

function remove(id) {
  const surface = currentSurface(id);
  changeForm(removeItem, 'surfaces', id);
  return surface;
}

function putBack(surface, index) {
  changeForm(insertItem, 'surfaces', surface, index);
  openSurface(surface.id);
}

/** One surface is open at a time, and the rest fold to a row each. */
export function Surfaces({ areaRef }) {
  const ids = useForm(({ surfaces }) => surfaces.map(({ id }) => id));
  const openId = useEstimateView(({ openSurfaceId }) => openSurfaceId);
  // One selector serves every row, since each runs on every keystroke.
  const folded = useForm((form, settings) => foldedSurfaces(form, settings, openId));
  const isAlone = ids.length === 1;
  return (
    <RemovableList ids={ids} nameOf={surfaceTitle} onRemove={remove} onPutBack={putBack}>
      {(id, index, onRemove) =>
        !folded[index] ? (
          <SurfacePanel {...{ id, index, isAlone, areaRef, onRemove }} />
        ) : (
          <FoldedItem {...folded[index]} id={id} onOpen={openSurface} />
        )
      }
    </RemovableList>
  );
}
