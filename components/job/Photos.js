import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isAccepted } from '../../rules/job/steps';
import { PHOTO_PHASES } from '../../rules/trade';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/fields/FieldFrame';
import { Row } from '../common/layout';
import { FilterPills } from '../common/Pills';
import { PressTarget } from '../common/PressTarget';
import { Picture } from '../documents/Picture';

export function Photos({ job, photos }) {
  const navigation = useNavigation();
  const [picked, setPicked] = useState('before');
  const inPhase = (phase) => photos.filter((photo) => photo.phase === phase);
  // Photos taken on an accepted job stay in reach if the acceptance is undone.
  const hasAllPhases = isAccepted(job) || inPhase('before').length < photos.length;
  const phase = hasAllPhases ? picked : 'before';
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
        {inPhase(phase).map(({ id }, index) => (
          <PressTarget
            key={id}
            label={`${PHOTO_PHASES[phase]} photo ${index + 1}`}
            onPress={() => navigation.navigate('Photo', { photoId: id })}
            style={styles.thumb}
          >
            <Picture kind="photo" id={id} label="" fit="cover" style={StyleSheet.absoluteFill} />
          </PressTarget>
        ))}
      </Row>
      <Button
        icon="camera-outline"
        title="Take photo"
        onPress={() => navigation.navigate('Camera', { jobId: job.id, phase })}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  thumb: { width: '31%', aspectRatio: 1 },
});
