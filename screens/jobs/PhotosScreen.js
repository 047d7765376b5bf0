import { StyleSheet, View } from 'react-native';
import { Page } from '../../components/common/Page';
import { PagedList } from '../../components/common/PagedList';
import { numberedIn, Thumbnail } from '../../components/job/Photos';
import { usePhotos } from '../../hooks/queries';
import { PHOTO_PHASES } from '../../rules/trade';
import { space } from '../../styles/theme';

/** Every photo of one `phase` of a job. Only those in sight are drawn, or fetched. */
export function PhotosScreen({ route }) {
  const { jobId, phase } = route.params;
  const photos = usePhotos(jobId);
  return (
    <Page fixed title={`${PHOTO_PHASES[phase]} photos`}>
      <PagedList
        columns={3}
        rows={photos && numberedIn(photos, phase)}
        renderRow={(photo) => (
          <View style={styles.cell}>
            <Thumbnail photo={photo} width="100%" />
          </View>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.gap / 2 },
});
