import { http } from './http';

// axios sends a typed array's whole buffer, so the bytes are copied into one of their own.
export const putPhoto = (id, bytes, signal) =>
  http.put(`/photos/${id}`, new Uint8Array(bytes).buffer, {
    signal,
    headers: { 'Content-Type': 'application/octet-stream' },
  });

export async function getPhoto(id, signal) {
  const { data } = await http.get(`/photos/${id}`, {
    signal,
    responseType: 'arraybuffer',
  });
  return new Uint8Array(data);
}
