import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isAccepted } from '../../rules/job/steps';
import { formatNumber } from '../../rules/text/format';
import { PHOTO_PHASES } from '../../rules/trade';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/fields/FieldFrame';
import { Row } from '../common/layout';
import { FilterPills } from '../common/Pills';
import { PressTarget } from '../common/PressTarget';
import { Picture } from '../documents/Picture';

const PHOTOS_SHOWN = 9;

export const numberedIn = (photos, phase) =>
  photos
    .filter((photo) => photo.phase === phase)
    .map((photo, index) => ({ ...photo, label: `${PHOTO_PHASES[phase]} photo ${index + 1}` }));

export function Thumbnail({ photo: { id, label }, width }) {
  const navigation = useNavigation();
  return (
    <PressTarget
      label={label}
      onPress={() => navigation.navigate('Photo', { photoId: id })}
      style={{ width, aspectRatio: 1 }}
    >
      <Picture kind="photo" id={id} label="" fit="cover" style={StyleSheet.absoluteFill} />
    </PressTarget>
  );
}

/** A job's latest photos, with the way to the rest. */
export function Photos({ job, photos }) {
  const navigation = useNavigation();
  const [picked, setPicked] = useState('before');
  const inPhase = (phase) => photos.filter((photo) => photo.phase === phase);
  // Photos taken on an accepted job stay in reach if the acceptance is undone.
  const hasAllPhases = isAccepted(job) || inPhase('before').length < photos.length;
  const phase = hasAllPhases ? picked : 'before';
  const listed = numberedIn(photos, phase);
  const tabs = Object.entries(PHOTO_PHASES).map(([key, label]) => ({
    key,
    label,
    count: inPhase(key).length,
  }));

  return (
    <FieldFrame label={hasAllPhases ? 'Photos' : 'Before photos'}>
      {hasAllPhases && (
        <FilterPills label="Photos" options={tabs} value={phase} onChange={setPicked} />
      )}
      <Row wrap>
        {listed.slice(-PHOTOS_SHOWN).map((photo) => (
          <Thumbnail key={photo.id} photo={photo} width="31%" />
        ))}
      </Row>
      {listed.length > PHOTOS_SHOWN && (
        <Button
          icon="images-outline"
          title={`All ${formatNumber(listed.length)} photos`}
          onPress={() => navigation.navigate('Photos', { jobId: job.id, phase })}
        />
      )}
      <Button
        icon="camera-outline"
        title="Take photo"
        onPress={() => navigation.navigate('Camera', { jobId: job.id, phase })}
      />
    </FieldFrame>
  );
}
