import { StyleSheet } from 'react-native';
import { pickLogo } from '../../store/settings';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/fields/FieldFrame';
import { Row } from '../common/layout';
import { Picture } from '../documents/Picture';

export function LogoField({ value, onChange }) {
  async function choose() {
    const logoId = await pickLogo();
    if (logoId) onChange(logoId);
  }

  return (
    <FieldFrame label="Logo">
      {Boolean(value) && <Picture kind="logo" id={value} label="Your logo" style={styles.logo} />}
      <Row wrap>
        <Button
          grow
          icon="image-outline"
          title={value ? 'Change logo' : 'Choose logo'}
          onPress={choose}
        />
        {Boolean(value) && <Button grow title="Remove logo" onPress={() => onChange('')} />}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  logo: { height: 96 },
});
