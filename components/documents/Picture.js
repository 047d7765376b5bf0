import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { usePictureUri } from '../../hooks/usePicture';
import { paint, radius } from '../../styles/theme';
import { Icon } from '../common/Icon';

/** A stored photo or logo. A cloud stands in until it has come down from the server. */
export function Picture({ kind, id, label, fit = 'contain', style }) {
  const uri = usePictureUri(kind, id);
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          recyclingKey={id}
          contentFit={fit}
          // A copy in the disk cache would outlast Delete account.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && <Icon name="cloud-download-outline" ink={paint.action} size={32} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: paint.actionTint,
  },
});
