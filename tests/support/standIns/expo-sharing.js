import { accessSync } from 'node:fs';

export async function shareAsync(uri, options) {
  accessSync(uri);
  globalThis.device.shared.push({ uri, ...options });
}
