import { StyleSheet } from 'react-native';
import { AskingButton } from '../../components/common/Dialog';
import { Page } from '../../components/common/Page';
import { Picture } from '../../components/documents/Picture';
import { useRecord } from '../../hooks/queries';
import { formatMoment } from '../../rules/text/days';
import { removePhoto } from '../../store/jobs';
import { space } from '../../styles/theme';

export function PhotoScreen({ navigation, route }) {
  const { photoId } = route.params;
  const photo = useRecord('photo', photoId);
  const remove = (
    <AskingButton
      look="danger"
      icon="trash-outline"
      title="Remove photo"
      question="Remove this photo?"
      message="It goes from every phone. This cannot be undone."
      answer="Remove"
      onPress={() => removePhoto(photoId).then(() => navigation.goBack())}
    />
  );
  return (
    <Page fixed title={photo ? formatMoment(photo.takenAt) : 'Photo'} actions={remove}>
      {photo && !photo.deleted && (
        <Picture kind="photo" id={photoId} label="Job photo" style={styles.whole} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, margin: space.step },
});
