import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from './components/common/Toasts';
import { Routes } from './navigation/Routes';
import { paint } from './styles/theme';

export default function App() {
  return (
    <SafeAreaProvider style={styles.ground}>
      <StatusBar style="dark" />
      <View style={styles.column}>
        <Routes />
        <Toasts />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: paint.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 600, overflow: 'hidden' },
});
